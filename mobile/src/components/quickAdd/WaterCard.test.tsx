import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

test('a water target of 1 is in the singular', async () => {
  const targets = { ...buildAccount().targets, waterTargetGlasses: 1 };
  await renderApp(new InMemoryApi(buildAccount({ targets })));

  await pressControl('Quick add');

  expect(screen.getByText('0 of 1 glass')).toBeOnTheScreen();
});
