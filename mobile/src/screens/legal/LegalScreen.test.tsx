import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openSettings } from '@test/openSettings';
import { pressControl } from '@test/renderApp';

test.each([
  [/Privacy Policy/, 'How long we keep it'],
  [/Terms of Use/, 'Not medical care'],
  [/Health sources/, 'Talk to your doctor first'],
])('%s is readable offline', async (title, expectedText) => {
  const { api } = await openSettings();
  api.isReachable = false;

  await pressControl(title);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a citation opens its publication', async () => {
  await openSettings();
  await pressControl(/Health sources/);

  await pressControl(/Mifflin MD/, 'link');

  expect(Linking.openURL).toHaveBeenCalledWith('https://doi.org/10.1093/ajcn/51.2.241');
});
