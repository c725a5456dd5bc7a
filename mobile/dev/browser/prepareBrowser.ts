import { TextInput } from 'react-native';

import { emulateTextScaling } from './textScaling';

/** Makes the browser's CJK text, text inputs, scrollbars and switches behave as a phone's do. */
const PHONE_LIKE_CSS = `
  [style*='600SemiBold'] { font-weight: 600; font-synthesis-weight: none; }
  :lang(ja) { line-break: strict; }
  :lang(ko) { word-break: keep-all; }
  input, textarea, select { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
  div:has(> input[role='switch']) {
    width: 51px !important;
    height: 31px !important;
    & > :nth-child(1) { height: 100%; border-radius: 16px !important; }
    & > :nth-child(2) {
      width: 27px !important;
      height: 27px !important;
      margin: 2px !important;
      background: white !important;
      box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
    }
    &:has(:checked) > :nth-child(2) { margin-left: -29px !important; }
  }
`;

export function prepareBrowser(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_LIKE_CSS;
  document.head.append(style);
  document.documentElement.lang = navigator.language;
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });
  emulateTextScaling(globalThis.haruFontScale ?? 1);

  // The bottom sheet's input calls this on blur, and react-native-web does not have it.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}

/** A browser scrolls even a clipped view to reveal a focused control, which displaces a sheet. */
function resetClippedViewScroll({ target }: Event): void {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
    target.scrollTop = 0;
  }
}
