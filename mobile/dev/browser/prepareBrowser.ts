import { TextInput } from 'react-native';

/** Makes the browser's text inputs and scrollbars behave as a phone's do. */
const PHONE_LIKE_CSS = `
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  * { scrollbar-width: none; }
`;

export function prepareBrowser(): void {
  const style = document.createElement('style');
  style.textContent = PHONE_LIKE_CSS;
  document.head.append(style);
  document.addEventListener('scroll', resetClippedViewScroll, { capture: true });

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
