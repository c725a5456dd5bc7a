import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { clampNumber, parseNumber } from '@/domain/numbers';
import type { NumberFieldRule } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';
import { sizes, spacing, typography } from '@/theme/tokens';

import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { TextField } from './TextField';

export const largeInputStyle = {
  minHeight: sizes.badge.lg,
  fontFamily: typography.metric.fontFamily,
  fontSize: typography.title.fontSize,
};

interface StepperProps {
  rule: NumberFieldRule;
  step: number;
  /** The value that a step starts from while the text is not a valid number. */
  startValue: number;
  value: string;
  error?: string;
  autoFocus?: boolean;
  isLabelHidden?: boolean;
  onChange(text: string): void;
}

/** A large number field with minus and plus buttons. */
export function Stepper({
  rule,
  step,
  startValue,
  value,
  error,
  autoFocus,
  isLabelHidden,
  onChange,
}: StepperProps) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const { haptics } = useServices();
  const { label, unit } = rule;

  function addToValue(difference: number): void {
    const parsed = parseNumber(value, rule);
    const nextValue = parsed.status === 'valid' ? parsed.value + difference : startValue;
    haptics.playTap();
    onChange(formatInputNumber(clampNumber(nextValue, rule.minimum, rule.maximum)));
  }

  return (
    <TextField
      label={label}
      isLabelHidden={isLabelHidden}
      unit={unit}
      value={value}
      error={error}
      onChangeText={onChange}
      inputMode={rule.isInteger ? 'numeric' : 'decimal'}
      autoFocus={autoFocus}
      selectTextOnFocus
      style={largeInputStyle}
      accessory={
        <Row gap="sm" style={styles.buttons}>
          <IconButton
            icon="minus"
            isRepeatable
            label={t('common.decrease', { label })}
            onPress={() => addToValue(-step)}
          />
          <IconButton
            icon="plus"
            isRepeatable
            label={t('common.increase', { label })}
            onPress={() => addToValue(step)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { marginLeft: spacing.md },
});
