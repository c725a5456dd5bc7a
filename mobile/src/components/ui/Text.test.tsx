import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

test('an alert is announced to the screen reader', () => {
  render(<Text role="alert">Enter a weight.</Text>);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a weight.');
});

test('a Japanese number is joined to its unit', () => {
  render(<Text>あと9日</Text>);

  expect(screen.getByText('あと9\u2060日')).toBeOnTheScreen();
});
