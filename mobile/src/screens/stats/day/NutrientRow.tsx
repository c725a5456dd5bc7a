import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MISSING_VALUE } from '@/components/ui/Metric';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import {
  MINOR_NUTRIENTS,
  sumMinorNutrient,
  type MinorNutrient,
  type NutrientSum,
} from '@/domain/entries/diary';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

/** The day's fiber, sugar and sodium. */
export function NutrientRow({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const meals = useRecords('meals');
  const sums = MINOR_NUTRIENTS.map((nutrient) => ({
    nutrient,
    ...sumMinorNutrient(meals, date, nutrient),
  }));
  return (
    <Column gap="xs">
      <Row justify="center" wrap style={styles.values}>
        {sums.map((sum) => (
          <NutrientValue key={sum.nutrient} {...sum} />
        ))}
      </Row>
      {sums.some((sum) => sum.isPartial) && (
        <Text variant="caption" tone="textMuted" align="center" aria-hidden>
          {t('diary.partialSum')}
        </Text>
      )}
    </Column>
  );
}

function NutrientValue({ nutrient, value, isPartial }: NutrientSum & { nutrient: MinorNutrient }) {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormat();
  const name = t(`diary.nutrients.${nutrient}`);

  function describeValue(): { text: string; spokenText: string } {
    if (value === null) return { text: MISSING_VALUE, spokenText: t('diary.unknown') };
    const amount =
      nutrient === 'sodiumMg'
        ? t('diary.milligrams', { value: formatNumber(value) })
        : formatGrams(value);
    return isPartial
      ? { text: `≥ ${amount}`, spokenText: t('diary.atLeast', { value: amount }) }
      : { text: amount, spokenText: amount };
  }

  const { text, spokenText } = describeValue();
  return (
    <Row gap="xs" accessible aria-label={`${name} ${spokenText}`}>
      <Text variant="caption" tone="textMuted">
        {name}
      </Text>
      <Text variant="caption" weight="semibold">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ values: { columnGap: spacing.lg } });
