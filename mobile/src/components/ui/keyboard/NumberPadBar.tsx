import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { Button } from '../Button';
import { Row } from '../Stack';
import { useInputGroup } from './InputGroup';

const DOCUMENT_POSITION_FOLLOWING = 4;

/** Refs implement this DOM method, which React Native's default types omit. */
function isBefore(input: TextInput, other: TextInput): boolean {
  const position = (input as unknown as Node).compareDocumentPosition(other as unknown as Node);
  return (position & DOCUMENT_POSITION_FOLLOWING) !== 0;
}

function findNextInput(inputs: TextInput[], currentInput: TextInput): TextInput | undefined {
  return inputs
    .filter((input) => isBefore(currentInput, input))
    .sort((first, second) => (isBefore(first, second) ? -1 : 1))[0];
}

/**
 * Next and Done above a number pad, which has no return key on iOS. It is part of the footer,
 * because the bottom sheet would not leave room for a `KeyboardToolbar`.
 */
export function NumberPadBar() {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { inputs, numericInput } = useStore(useInputGroup());
  if (!isKeyboardVisible || !numericInput) return null;

  const nextInput = findNextInput(inputs, numericInput);
  return (
    <Row justify="flex-end">
      {inputs.length > 1 && (
        <Button
          variant="text"
          label={t('common.next')}
          isRepeatable
          isDisabled={!nextInput}
          onPress={() => nextInput?.focus()}
        />
      )}
      <Button
        variant="text"
        label={t('common.done')}
        onPress={() => void KeyboardController.dismiss()}
      />
    </Row>
  );
}
