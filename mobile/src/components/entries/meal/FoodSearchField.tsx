import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PlainInput } from '@/components/ui/fields/PlainInput';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { FieldError } from './NumberField';

interface FoodSearchFieldProps {
  value: string;
  error?: string;
  onChange(text: string): void;
  /** Shown while the field is empty. */
  accessory?: ReactNode;
}

export function FoodSearchField({ value, error, onChange, accessory }: FoodSearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const borderColor = error ? colors.area.danger : colors.border;
  return (
    <Column gap="xs">
      <Row gap="sm" style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <Icon name="magnify" size="lg" tone="textMuted" />
        <PlainInput
          label={t('foods.searchPlaceholder')}
          placeholder={t('foods.searchPlaceholder')}
          value={value}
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
          accessory
        )}
      </Row>
      <FieldError error={error} />
    </Column>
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
