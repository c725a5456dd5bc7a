import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface FieldFrameProps {
  /** Undefined if a title names the field. */
  label?: string;
  isActive: boolean;
  error?: string;
  children: ReactNode;
}

/** The label, box and error that every field has. */
export function FieldFrame({ label, isActive, error, children }: FieldFrameProps) {
  const { colors } = useTheme();
  const idleBorderColor = isActive ? colors.text : colors.border;
  const borderColor = error ? colors.area.danger : idleBorderColor;
  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text variant="label" tone="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <Row gap="xs" style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        {children}
      </Row>
      {error !== undefined && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: sizes.border,
  },
});
