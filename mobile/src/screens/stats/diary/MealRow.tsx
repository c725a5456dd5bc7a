import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meal } from '@/api/types';
import { useItemText } from '@/components/entries/meal/useItemText';
import { openEntryForm } from '@/components/entries/openEntryForm';
import { Row } from '@/components/ui/Stack';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { hasKnownKcal, listMealItems, type MealItem } from '@/domain/entries/mealItems';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { useTracking } from '@/hooks/useTracking';
import { useWrites } from '@/hooks/useWrites';
import { spacing } from '@/theme/tokens';

/** One line per item of `meal`. A tap edits the meal, and a swipe offers to delete it. */
export function MealRow({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  const { deleteWithUndo } = useWrites();
  const syncState = useRecordSyncState(meal.id);
  const status = joinDetails([
    meal.isDraft && t('entries.draft'),
    syncState !== 'synced' && t(`sync.states.${syncState}`),
  ]);
  return (
    <SwipeRow onDelete={() => deleteWithUndo('meals', meal)}>
      <Touchable
        onPress={() => openEntryForm({ collection: 'meals', record: meal })}
        style={styles.row}
      >
        {listMealItems(meal).map((item, index) => (
          <ItemLine key={index} item={item} isDraft={meal.isDraft} />
        ))}
        {status !== '' && (
          <Text variant="caption" tone={syncState === 'rejected' ? 'danger' : 'textMuted'}>
            {status}
          </Text>
        )}
      </Touchable>
    </SwipeRow>
  );
}

function ItemLine({ item, isDraft }: { item: MealItem; isDraft: boolean }) {
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormat();
  const { describeShortAmount } = useItemText();
  const { calories: showsCalories } = useTracking();
  const isKnown = hasKnownKcal(item);
  const tone = isDraft ? 'textMuted' : 'text';
  return (
    <Row gap="md" align="baseline">
      <Row grow wrap align="baseline" style={styles.name}>
        <Text tone={tone} numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" tone="textMuted">
          {describeShortAmount(item)}
        </Text>
      </Row>
      {showsCalories && isKnown && (
        <Text tone={tone} aria-label={formatKcal(item.kcal)}>
          {formatNumber(item.kcal)}
        </Text>
      )}
      {showsCalories && !isKnown && (
        <Text variant="label" tone="meal">
          {t('diary.addKcal')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm },
  name: { columnGap: spacing.sm },
});
