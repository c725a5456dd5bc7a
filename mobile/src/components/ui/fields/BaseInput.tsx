import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useInputColors } from './useInputColors';
import { useGroupedInput } from '../keyboard/useGroupedInput';
import { IsInSheetContext } from '../overlays/IsInSheetContext';

/** `inputMode` replaces `keyboardType`, so that one prop identifies a number pad. */
export type BaseInputProps = Omit<TextInputProps, 'keyboardType' | 'onLayout'>;

/** An unstyled text input that its sheet or screen keeps above the keyboard. */
export function BaseInput(props: BaseInputProps) {
  const inputColors = useInputColors();
  const groupProps = useGroupedInput(props);
  // The sheet moves above the keyboard only for its own input component.
  const Input = (use(IsInSheetContext) ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return <Input {...inputColors} {...props} {...groupProps} />;
}
