import { fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from './createTestServices';
import { pressControl } from './renderApp';

/** Opens the date or time field with `label`, picks `instant` and closes the picker. */
export async function pickDateTime(services: TestServices, label: string, instant: string) {
  const fieldName = new RegExp(`^${label}, `);
  await pressControl(fieldName);
  fireEvent(screen.UNSAFE_getByType(services.DateTimePicker), 'change', new Date(instant));
  await pressControl(fieldName);
}
