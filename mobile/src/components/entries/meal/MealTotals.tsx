import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { parseNumber, sumBy } from '@/domain/numbers';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/theme';
import { spacing, typography } from '@/theme/tokens';

import { MACROS, type MacroField, type MealFormApi } from './useMealForm';

interface MealTotalsProps {
  control: MealFormApi['control'];
  onChange(field: 'kcal' | MacroField, text: string): void;
}

export function MealTotals({ control, onChange }: MealTotalsProps) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [isEditingMacros, setIsEditingMacros] = useState(false);
  const isExpanded = isEditingMacros || MACROS.some((macro) => errors[`${macro}G`]);

  return (
    <Card area="meal" style={styles.card}>
      <Row gap="lg">
        <Column grow>
          <FormTextField
            control={control}
            name="kcal"
            label={t('entries.fields.kcal')}
            unit={t('units.kcal')}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.kcal}
            onChangeText={(text) => onChange('kcal', text)}
          />
        </Column>
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint={t('foods.editMacros')}
          style={styles.macros}
          onPress={() => setIsEditingMacros(!isExpanded)}
        >
          <Row gap="sm">
            <MacroBars control={control} />
            <Icon name={isExpanded ? 'chevron-up' : 'pencil-outline'} size="sm" tone="meal" />
          </Row>
        </Touchable>
      </Row>
      {isExpanded && (
        <Row gap="xs" align="flex-start">
          {MACROS.map((macro) => (
            <Column key={macro} grow>
              <FormTextField
                control={control}
                name={`${macro}G`}
                label={t(`entries.fields.${macro}`)}
                unit={t('units.g')}
                inputMode="decimal"
                selectTextOnFocus
                onChangeText={(text) => onChange(`${macro}G`, text)}
              />
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}

/** Each bar is the macro's share of the three by weight. */
function MacroBars({ control }: Pick<MealTotalsProps, 'control'>) {
  const { t } = useTranslation();
  const { formatGrams } = useFormat();
  const { colors } = useTheme();
  const values = useWatch({ control });
  const amounts = MACROS.map((macro) => {
    const parsed = parseNumber(values[`${macro}G`] ?? '', bounds.MealWrite[`${macro}G`]);
    return { macro, grams: parsed.status === 'valid' ? parsed.value : 0 };
  });
  const totalGrams = sumBy(amounts, ({ grams }) => grams);

  return (
    <Column grow gap="xs">
      {amounts.map(({ macro, grams }) => (
        <Column key={macro}>
          <Row justify="space-between" wrap>
            <Text variant="caption" tone="textMuted">
              {t(`entries.fields.${macro}`)}
            </Text>
            <Text variant="caption" weight="semibold">
              {formatGrams(grams)}
            </Text>
          </Row>
          <ProgressBar progress={grams && grams / totalGrams} color={colors.macro[macro]} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  kcal: { fontFamily: typography.metric.fontFamily, fontSize: typography.subtitle.fontSize },
  macros: { flex: 1 },
});
