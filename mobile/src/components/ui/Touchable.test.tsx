import { fireEvent, render, screen } from '@testing-library/react-native';

import { advanceTime } from '@test/renderApp';

import { DOUBLE_TAP_INTERVAL_MS } from './overlays/DoubleTapBlocker';
import { Touchable } from './Touchable';

async function pressTwice(intervalMs: number) {
  fireEvent.press(screen.getByRole('button'));
  await advanceTime(intervalMs);
  fireEvent.press(screen.getByRole('button'));
}

test.each([
  [DOUBLE_TAP_INTERVAL_MS - 1, 1],
  [DOUBLE_TAP_INTERVAL_MS, 2],
])('two presses %d ms apart run the action %d times', async (intervalMs, expectedCount) => {
  const onPress = jest.fn();
  render(<Touchable onPress={onPress} />);

  await pressTwice(intervalMs);

  expect(onPress).toHaveBeenCalledTimes(expectedCount);
});

test('a quick return to a control after pressing another is not a double tap', async () => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="first" onPress={onPress} />
      <Touchable aria-label="second" onPress={jest.fn()} />
    </>,
  );

  for (const label of ['first', 'second', 'first']) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(50);
  }

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a press is ignored while the action is in progress', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Touchable onPress={onPress} />);

  await pressTwice(5000);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a repeatable control takes every press', async () => {
  const onPress = jest.fn();
  render(<Touchable isRepeatable onPress={onPress} />);

  await pressTwice(50);

  expect(onPress).toHaveBeenCalledTimes(2);
});
