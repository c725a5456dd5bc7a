import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildWater } from '@test/builders';
import { renderApp } from '@test/renderApp';

import { Composer } from './composer/Composer';

const isAnyElement = () => true;

test('a keystroke re-renders only the composer', async () => {
  const api = new InMemoryApi(buildAccount());
  const water = api.storeRecord('water', buildWater());
  const card = { outcome: 'created', collection: 'water', recordId: water.id, error: null };
  const cards = [card as Schemas['MessageCard']];
  api.storeRecord('messages', buildMessage({ cards, suggestions: ['Log lunch'] }));
  await renderApp(api);
  // A component that renders again gives new props objects to the elements that it returns.
  const previousProps = new Set(screen.UNSAFE_root.findAll(isAnyElement).map(({ props }) => props));

  fireEvent.changeText(screen.getByLabelText('Tell Haru about your day'), 'a');

  const countRenderedElements = (root: typeof screen.UNSAFE_root) =>
    root.findAll(({ props }) => !previousProps.has(props)).length;
  const composerCount = countRenderedElements(screen.UNSAFE_getByType(Composer));
  expect(composerCount).toBeGreaterThan(0);
  expect(countRenderedElements(screen.UNSAFE_root)).toBe(composerCount);
});
