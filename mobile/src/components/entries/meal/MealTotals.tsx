import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Nutrients } from '@/domain/entries/nutrients';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { FieldError, FormNumberField } from './NumberField';
import { RowList } from './RowList';
import { MACROS, type MacroField, type MealFormApi } from './useMealFields';

interface TotalFieldsProps {
  control: MealFormApi['control'];
  onChange(field: 'kcal' | MacroField, text: string): void;
  hasMacros: boolean;
  shouldFocus: boolean;
}

export function TotalFields({ control, onChange, hasMacros, shouldFocus }: TotalFieldsProps) {
  const { t } = useTranslation();
  return (
    <RowList>
      <FormNumberField
        control={control}
        name="kcal"
        label={t('entries.fields.kcal')}
        unit={t('units.kcal')}
        inputMode="numeric"
        autoFocus={shouldFocus}
        onChangeText={(text) => onChange('kcal', text)}
      />
      {hasMacros &&
        MACROS.map((macro) => (
          <FormNumberField
            key={macro}
            control={control}
            name={`${macro}G`}
            label={t(`entries.fields.${macro}`)}
            unit={t('units.g')}
            onChangeText={(text) => onChange(`${macro}G`, text)}
          />
        ))}
    </RowList>
  );
}

interface MealTotalsProps extends Omit<TotalFieldsProps, 'hasMacros'> {
  /** Of the part that is eaten. */
  nutrients: Nutrients;
  /** False for a batch, whose totals are not those that are shown. */
  isEditable: boolean;
}

/** The nutrient row, which expands to the fields of the meal's totals. */
export function MealTotals({ nutrients, isEditable, ...fields }: MealTotalsProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { errors } = useFormState({ control: fields.control });
  const [isOpen, setIsOpen] = useState(false);
  const hasMacroError = MACROS.some((macro) => errors[`${macro}G`]);
  const isExpanded = (isOpen && isEditable) || hasMacroError;

  if (!showsCalories) {
    return (
      <FieldError error={hasMacroError || errors.kcal ? t('tracking.amountTooLarge') : undefined} />
    );
  }
  return (
    <>
      <Card area="meal" style={styles.card}>
        {isEditable ? (
          <Touchable
            aria-expanded={isExpanded}
            accessibilityHint={t('foods.editMacros')}
            onPress={() => setIsOpen(!isExpanded)}
          >
            <Row gap="md">
              <NutrientRow nutrients={nutrients} />
              <Icon name={isExpanded ? 'chevron-up' : 'pencil-outline'} tone="meal" />
            </Row>
          </Touchable>
        ) : (
          <Row>
            <NutrientRow nutrients={nutrients} />
          </Row>
        )}
      </Card>
      {(isEditable || hasMacroError || errors.kcal) && (
        <TotalFields {...fields} hasMacros={isExpanded} />
      )}
    </>
  );
}

function NutrientRow({ nutrients }: { nutrients: Nutrients }) {
  const { t } = useTranslation();
  const { formatGrams } = useFormat();
  const { colors } = useTheme();
  const columns = [
    ...MACROS.map((macro) => ({
      label: t(`entries.fields.${macro}`),
      grams: nutrients[`${macro}G`],
      color: colors.macro[macro],
    })),
    { label: t('savedFoods.fiber'), grams: nutrients.fiberG, color: colors.text },
  ];
  return (
    <Row grow wrap justify="space-around" style={styles.nutrients}>
      {columns.map(
        ({ label, grams, color }) =>
          grams !== null && (
            <Column key={label} align="center">
              <Text weight="semibold" style={{ color }}>
                {formatGrams(grams)}
              </Text>
              <Text variant="caption" tone="textMuted">
                {label}
              </Text>
            </Column>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  nutrients: { columnGap: spacing.sm },
});
