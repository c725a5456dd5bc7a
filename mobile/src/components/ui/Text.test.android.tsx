import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('the syllables of a Korean word are joined', () => {
  render(<Text>오늘 3잔</Text>);

  expect(screen.getByText('오\u2060늘 3\u2060잔')).toBeOnTheScreen();
});
