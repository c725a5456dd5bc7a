import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { BaseInputProps } from '@/components/ui/fields/BaseInput';
import { PlainInput } from '@/components/ui/fields/PlainInput';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';
import { fontFamilies, radius, sizes, spacing, typography } from '@/theme/tokens';

const BOX_WIDTH = 84;
const BOX_WIDTH_WITH_UNIT = 132;
const MAX_BOX_SCALE = 1.4;

interface NumberBoxProps extends BaseInputProps {
  label: string;
  unit?: string;
  error?: string;
}

/** A compact number input. Its parent shows `label` and `error`. */
export function NumberBox({ unit, error, ...props }: NumberBoxProps) {
  const { colors } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_BOX_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.area.meal : colors.surfaceMuted;
  const box = {
    width: (unit ? BOX_WIDTH_WITH_UNIT : BOX_WIDTH) * scale,
    backgroundColor: colors.surfaceMuted,
    borderColor: error ? colors.area.danger : idleBorderColor,
  };
  return (
    <Row gap="xs" style={[styles.box, box]}>
      <PlainInput
        inputMode="decimal"
        selectTextOnFocus
        {...props}
        style={[styles.input, unit ? styles.beforeUnit : styles.centered]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {unit !== undefined && <Text tone="textMuted">{unit}</Text>}
    </Row>
  );
}

export function FieldError({ error }: { error?: string }) {
  if (error === undefined) return null;
  return (
    <Text variant="caption" tone="danger" role="alert">
      {error}
    </Text>
  );
}

interface NumberFieldProps extends NumberBoxProps {
  /** A link below the label. The label is part of its touch target. */
  link?: { label: string; onPress(): void };
}

/** A card's row, with its label on the left and a `NumberBox` on the right. */
export function NumberField({ link, ...props }: NumberFieldProps) {
  const label = (
    <Text weight="semibold" aria-hidden>
      {props.label}
    </Text>
  );
  return (
    <Column gap="xxs" style={styles.field}>
      <Row gap="sm">
        <Column grow align="flex-start">
          {link ? (
            <Touchable aria-label={link.label} onPress={link.onPress}>
              {label}
              <Text variant="caption" weight="semibold" tone="meal">
                {link.label}
              </Text>
            </Touchable>
          ) : (
            label
          )}
        </Column>
        <NumberBox {...props} />
      </Row>
      <FieldError error={props.error} />
    </Column>
  );
}

interface FormNumberFieldProps<Input extends FieldValues, Output> extends NumberFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormNumberField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormNumberFieldProps<Input, Output>) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return <NumberField value={field.value} error={error} onChangeText={field.onChange} {...props} />;
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.xs },
  box: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: sizes.selectedBorder,
  },
  input: { fontFamily: fontFamilies.semibold, fontSize: typography.heading.fontSize },
  beforeUnit: { textAlign: 'right' },
  centered: { textAlign: 'center' },
});
