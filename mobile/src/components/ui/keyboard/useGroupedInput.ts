import { useLayoutEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { useInputGroup } from './InputGroup';

/** Returns the props that register a text input with its `InputGroup`. */
export function useGroupedInput({ inputMode, onFocus, onBlur }: TextInputProps) {
  const group = useInputGroup();
  const inputRef = useRef<TextInput>(null);

  useLayoutEffect(() => {
    const input = inputRef.current;
    if (!input) return;
    group.setState(({ inputs }) => ({ inputs: [...inputs, input] }));
    return () =>
      group.setState(({ inputs, focusedInput, numericInput }) => ({
        inputs: inputs.filter((other) => other !== input),
        focusedInput: focusedInput === input ? null : focusedInput,
        numericInput: numericInput === input ? null : numericInput,
      }));
  }, [group]);

  function isFocused(): boolean {
    return group.getState().focusedInput === inputRef.current;
  }

  function reportFocus(): void {
    const input = inputRef.current;
    const isNumeric = inputMode === 'numeric' || inputMode === 'decimal';
    group.setState({ focusedInput: input, numericInput: isNumeric ? input : null });
  }

  const handlers: Pick<TextInputProps, 'onFocus' | 'onBlur' | 'onLayout'> = {
    onFocus(event) {
      reportFocus();
      onFocus?.(event);
    },
    onBlur(event) {
      if (isFocused()) group.setState({ focusedInput: null });
      onBlur?.(event);
    },
    // A multiline input grows with its text, so its group has to scroll again.
    onLayout() {
      if (isFocused()) reportFocus();
    },
  };
  return { ref: inputRef, ...handlers };
}
