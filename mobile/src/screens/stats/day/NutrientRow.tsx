import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import { MINOR_NUTRIENTS, sumMinorNutrient, type MinorNutrient } from '@/domain/entries/diary';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

/** The day's fiber, sugar and sodium. One for which no food has a value is omitted. */
export function NutrientRow({ date }: { date: LocalDate }) {
  const meals = useRecords('meals');
  const sums = MINOR_NUTRIENTS.flatMap((nutrient) => {
    const { value, isPartial } = sumMinorNutrient(meals, date, nutrient);
    return value === null ? [] : [{ nutrient, value, isPartial }];
  });
  if (sums.length === 0) return null;
  return (
    <Row justify="center" wrap style={styles.values}>
      {sums.map((sum) => (
        <NutrientValue key={sum.nutrient} {...sum} />
      ))}
    </Row>
  );
}

function NutrientValue(props: { nutrient: MinorNutrient; value: number; isPartial: boolean }) {
  const { nutrient, value, isPartial } = props;
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormat();
  const name = t(`diary.nutrients.${nutrient}`);
  const amount =
    nutrient === 'sodiumMg'
      ? t('diary.milligrams', { value: formatNumber(value) })
      : formatGrams(value);
  const spokenAmount = isPartial ? t('diary.atLeast', { value: amount }) : amount;
  return (
    <Row gap="xs" accessible aria-label={`${name} ${spokenAmount}`}>
      <Text variant="caption" tone="textMuted">
        {name}
      </Text>
      <Text variant="caption" weight="semibold">
        {isPartial ? `≥ ${amount}` : amount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ values: { columnGap: spacing.lg } });
