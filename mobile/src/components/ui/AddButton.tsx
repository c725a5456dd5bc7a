import { StyleSheet } from 'react-native';

import { sizes } from '@/theme/tokens';

import { ActionCircle } from './ActionCircle';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  /** Shows a check mark, which is not a control. */
  isAdded?: boolean;
  onPress(): void;
}

/** The round + at the end of a row. */
export function AddButton({ label, isAdded, onPress }: AddButtonProps) {
  if (isAdded) {
    return (
      <Column accessible role="img" aria-label={label} style={styles.target}>
        <ActionCircle icon="check" isFilled />
      </Column>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <ActionCircle icon="plus" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { width: sizes.touchTarget, alignItems: 'flex-end' } });
