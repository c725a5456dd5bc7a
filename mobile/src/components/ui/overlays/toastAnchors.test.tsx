import { act, renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { openSheet, useOverlays } from '@/stores/overlays';

import { useToastAnchor, useToastClearance } from './toastAnchors';

const COMPOSER = { layer: 'screen', height: 150, keyboardOverlap: 90 } as const;
const SHEET_FOOTER = { layer: 'sheet', height: 80, keyboardOverlap: 0 } as const;

function renderClearance({ keyboardHeight = 0, isFocused = true } = {}) {
  const keyboard = { isVisible: keyboardHeight > 0, height: keyboardHeight };
  jest.mocked(useKeyboardState).mockImplementation((select) => select?.(keyboard as never));
  return renderHook(() => {
    useToastAnchor(COMPOSER, isFocused);
    useToastAnchor(SHEET_FOOTER);
    return useToastClearance();
  }).result;
}

beforeEach(() => useOverlays.setState({ sheet: null }));

test("the toast clears the focused screen's footer", () => {
  expect(renderClearance().current).toBe(150);
});

test('the footer of an unfocused screen is ignored', () => {
  expect(renderClearance({ isFocused: false }).current).toBe(0);
});

test('the toast clears a footer that the keyboard has moved up', () => {
  expect(renderClearance({ keyboardHeight: 300 }).current).toBe(360);
});

test("an open sheet's footer replaces the screen's", () => {
  const clearance = renderClearance();

  act(() => openSheet(<></>));

  expect(clearance.current).toBe(80);
});
