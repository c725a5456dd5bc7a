import { act, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { SheetHost } from '@/components/ui/overlays/SheetHost';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

import { openNewEntryForm } from './openEntryForm';
import { openHealthDayForm } from '../health/HealthDayForm';
import { openMeasurementForm } from '../measurements/MeasurementForm';
import { openPromiseForm } from '../promises/openPromiseForm';

const DATE = '2027-01-10';

async function renderForm(openForm: () => void, account = buildAccount()) {
  await renderApp(new InMemoryApi(account));
  act(openForm);
  await advanceTime(400);
}

async function fillCardioWorkout() {
  await fillField('Activity', 'Juggling');
  await fillField('Duration', '60');
}

test.each([
  ['weight', () => openNewEntryForm('weights', DATE)],
  ['workout', () => openNewEntryForm('workouts', DATE)],
  ['promise', () => openPromiseForm()],
  ['measurement', () => openMeasurementForm()],
  ['sleep', () => openHealthDayForm()],
])('a new %s form focuses only its first field', async (_, openForm) => {
  await renderForm(openForm);

  const [firstInput, ...otherInputs] = within(
    screen.UNSAFE_getByType(SheetHost),
  ).UNSAFE_getAllByType(TextInput);
  expect(firstInput?.props.autoFocus).toBe(true);
  expect(otherInputs.filter((input) => input.props.autoFocus)).toHaveLength(0);
});

test.each(['weights', 'water'] as const)(
  'the %s form has date and time in a chip',
  async (type) => {
    await renderForm(() => openNewEntryForm(type, DATE));
    expect(screen.queryByRole('button', { name: /^Time, / })).toBeNull();

    await pressControl(/^Today /);

    expect(screen.getByRole('button', { name: /^Time, / })).toBeOnTheScreen();
  },
);

test("a workout's Save button shows its kcal", async () => {
  await renderForm(() => openNewEntryForm('workouts', DATE));

  await fillCardioWorkout();

  expect(screen.getByRole('button', { name: /^Save · \d+\skcal$/ })).toBeOnTheScreen();
});

test("a workout's Save button shows no kcal while calories are hidden", async () => {
  const account = buildAccount({ calorieTracking: false });
  await renderForm(() => openNewEntryForm('workouts', DATE), account);

  await fillCardioWorkout();

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
