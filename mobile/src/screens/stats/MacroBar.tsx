import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/theme';

export const MACROS = ['protein', 'carbs', 'fat'] as const;

interface MacroBarProps {
  macro: (typeof MACROS)[number];
  grams: number;
  targetGrams: number;
}

export function MacroBar({ macro, grams, targetGrams }: MacroBarProps) {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormat();
  const { colors } = useTheme();
  return (
    <Column gap="xs" accessible>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label">{t(`entries.fields.${macro}`)}</Text>
        <Text variant="caption" tone="textMuted">
          {formatNumber(grams)} / {formatGrams(targetGrams)}
        </Text>
      </Row>
      <ProgressBar progress={grams / Math.max(targetGrams, 1)} color={colors.macro[macro]} />
    </Column>
  );
}
