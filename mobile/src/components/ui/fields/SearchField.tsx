import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { PlainInput } from './PlainInput';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';

interface SearchFieldProps {
  label: string;
  value: string;
  maxLength?: number;
  isInvalid?: boolean;
  onChange(text: string): void;
  /** Shown while the field is empty. */
  accessory?: ReactNode;
}

/** Takes the focus when it mounts. */
export function SearchField({ label, value, onChange, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const borderColor = props.isInvalid ? colors.area.danger : colors.border;
  return (
    <Row gap="sm" style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="magnify" size="lg" tone="textMuted" />
      <PlainInput
        label={label}
        placeholder={label}
        value={value}
        maxLength={props.maxLength}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close-circle"
          tone="textMuted"
          label={t('foods.clearSearch')}
          onPress={() => onChange('')}
        />
      ) : (
        props.accessory
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
  },
});
