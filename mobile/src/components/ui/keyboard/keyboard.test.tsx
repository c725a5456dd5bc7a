import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { App } from '@/App';
import { openMeasurementForm } from '@/components/measurements/MeasurementForm';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

// The library's mock renders no `footerComponent`.
jest.mock('@gorhom/bottom-sheet', () => {
  const bottomSheet = jest.requireActual('@gorhom/bottom-sheet/mock');
  const { View } = jest.requireActual('react-native');
  class BottomSheet extends bottomSheet.default {
    render() {
      const { children, footerComponent: Footer, activeOffsetY } = this.props;
      return (
        <View testID="sheet" activeOffsetY={activeOffsetY}>
          {children}
          <View testID="pinned-footer">
            <Footer />
          </View>
        </View>
      );
    }
  }
  return { __esModule: true, ...bottomSheet, default: BottomSheet, BottomSheetFooter: View };
});

const FIELD_ORDER = ['Waist', 'Hips', 'Body fat'];
const INPUT_HEIGHT = 44;
const INPUT_MARGIN = 32;

const useKeyboard = create(() => ({ isVisible: false }));
const { focus, measureLayout } = jest.mocked(TextInput.prototype);
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => {
  useKeyboard.setState({ isVisible: false });
  jest.mocked(useKeyboardState).mockImplementation(useKeyboard as typeof useKeyboardState);
  // React Native's mock of TextInput lacks this method.
  Object.assign(TextInput.prototype, {
    compareDocumentPosition(this: TextInput, other: TextInput) {
      return getFieldIndex(other) > getFieldIndex(this) ? 4 : 2;
    },
  });
});

function getFieldIndex(input: TextInput) {
  return FIELD_ORDER.indexOf(input.props['aria-label'] ?? '');
}

function focusField(label: string, { y = 0 } = {}) {
  measureLayout.mockImplementation((_content, onSuccess) => onSuccess(0, y, 300, INPUT_HEIGHT));
  scrollTo.mockClear();
  fireEvent(screen.getByLabelText(label), 'focus');
  act(() => useKeyboard.setState({ isVisible: true }));
}

function getScrollView() {
  return screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
}

function setViewportHeight(height: number) {
  fireEvent(getScrollView(), 'layout', { nativeEvent: { layout: { height } } });
}

function setScrollOffset(y: number) {
  fireEvent.scroll(getScrollView(), { nativeEvent: { contentOffset: { y } } });
}

const getPinnedFooter = () => within(screen.getByTestId('pinned-footer'));

async function openMeasurements(account = buildAccount()) {
  await renderApp(new InMemoryApi(account));
  act(() => openMeasurementForm());
  await advanceTime(400);
}

describe('a sheet', () => {
  beforeEach(async () => {
    await openMeasurements();
    setViewportHeight(700);
  });

  test('pins Save while the keyboard is shown', () => {
    expect(getPinnedFooter().queryByRole('button', { name: 'Save' })).toBeNull();

    focusField('Waist');

    expect(getPinnedFooter().getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test('does not scroll to a field that is in view', () => {
    focusField('Body fat', { y: 500 });

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('scrolls to the focused field when the keyboard shrinks the viewport', () => {
    focusField('Body fat', { y: 500 });

    setViewportHeight(400);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 500 + INPUT_HEIGHT + INPUT_MARGIN - 400 });
  });

  test('scrolls the focused field above the pinned footer', () => {
    focusField('Body fat', { y: 600 });

    const saveButton = getPinnedFooter().getByRole('button', { name: 'Save' });
    fireEvent(saveButton, 'layout', { nativeEvent: { layout: { height: 110 } } });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 600 + INPUT_HEIGHT + INPUT_MARGIN + 110 - 700 });
  });

  test('scrolls back to a field above the viewport', () => {
    setScrollOffset(300);

    focusField('Waist', { y: 100 });

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 100 - INPUT_MARGIN });
  });

  test('does not scroll to a field that lost the focus', () => {
    focusField('Body fat', { y: 500 });
    fireEvent(screen.getByLabelText('Body fat'), 'blur');

    setViewportHeight(400);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('can be dragged only while no wheel is shown', async () => {
    await pressControl('Today');
    expect(screen.getByTestId('sheet').props.activeOffsetY).toBeUndefined();

    await pressControl('Date, Today');

    expect(screen.getByTestId('sheet').props.activeOffsetY).toEqual([-100_000, 100_000]);
  });
});

describe('above a number pad', () => {
  test('Next focuses the following field', async () => {
    await openMeasurements();
    focusField('Waist');

    await pressControl('Next');

    expect(focus.mock.contexts.at(-1)).toMatchObject({ props: { 'aria-label': 'Hips' } });
  });

  test('Next stays enabled after a blur', async () => {
    await openMeasurements();
    focusField('Waist');

    fireEvent(screen.getByLabelText('Waist'), 'blur');

    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  test('Next is disabled in the last field', async () => {
    await openMeasurements();

    focusField('Body fat');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('Done dismisses the keyboard', async () => {
    await openMeasurements();
    focusField('Waist');

    await pressControl('Done');

    expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
  });

  test("the buttons are in the account's language", async () => {
    await openMeasurements(buildAccount({ locale: 'es' }));

    focusField('Cintura');

    expect(screen.getByRole('button', { name: 'Siguiente' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Listo' })).toBeOnTheScreen();
  });
});

describe('a screen', () => {
  async function openEmailScreen() {
    render(<App services={createTestServices(new InMemoryApi(buildAccount()))} />);
    await advanceTime(100);
    await pressControl(/email/);
  }

  test('scrolls to the focused field when the keyboard shrinks the viewport', async () => {
    await openEmailScreen();
    focusField('Email', { y: 200 });

    setViewportHeight(220);

    expect(scrollTo).toHaveBeenLastCalledWith({ y: 200 + INPUT_HEIGHT + INPUT_MARGIN - 220 });
  });

  test('has no Done button above a keyboard with a return key', async () => {
    await openEmailScreen();

    focusField('Email');

    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
});
