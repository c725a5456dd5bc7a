import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PIECE_LABELS } from '@/api/generated/constants';
import { useItemText } from '@/components/entries/meal/useItemText';
import { MISSING_VALUE } from '@/components/ui/Metric';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ItemChange } from '@/domain/chat/itemChanges';
import { hasKnownKcal, type MealItem } from '@/domain/entries/mealItems';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';
import { spacing } from '@/theme/tokens';

import { PreviousText } from './PreviousText';

interface MealItemsProps {
  changes: ItemChange[];
  /** Whether each row names its nutrition source. */
  showsSources: boolean;
}

/** Each item's name, portion and kcal, with what a message changed. */
export function MealItems({ changes, showsSources }: MealItemsProps) {
  return (
    <Column gap="xs" style={styles.list}>
      {changes.map(({ before, after }, index) =>
        after ? (
          <ItemRow key={index} item={after} previous={before} showsSource={showsSources} />
        ) : (
          before && <RemovedItemRow key={index} item={before} />
        ),
      )}
    </Column>
  );
}

interface ItemRowProps {
  item: MealItem;
  previous: MealItem | undefined;
  showsSource: boolean;
}

function ItemRow({ item, previous, showsSource }: ItemRowProps) {
  const { formatGrams, formatNumber } = useFormat();
  const { calories: showsCalories } = useTracking();
  const { describeCount, describeCountedPortion, describeWeight, describeWeightAndSource } =
    useItemText();
  // A count that derives from the weight needs its unit: a splash of milk is not "×2".
  const isPiece = PIECE_LABELS.some((label) => label === item.portion?.label);
  const countText = item.quantity || isPiece ? describeCount(item) : describeCountedPortion(item);
  const weightText = showsSource ? describeWeightAndSource(item) : describeWeight(item) || '';
  const previousGrams = previous?.grams !== item.grams && previous?.grams;
  const kcalText = formatNumber(item.kcal);
  const previousKcalText = previous ? formatNumber(previous.kcal) : kcalText;
  return (
    <Row gap="sm" align="baseline">
      <Text variant="caption" tone="textMuted" style={styles.description}>
        <Text variant="label">{`${item.name}  `}</Text>
        {previousGrams ? (
          <>
            <PreviousText>{formatGrams(previousGrams)}</PreviousText>
            {` ${weightText}`}
          </>
        ) : (
          joinDetails([countText, weightText])
        )}
        {!previous && <ChangeLabel change="added" />}
      </Text>
      {showsCalories && !previousGrams && previousKcalText !== kcalText && (
        <PreviousText>{previousKcalText}</PreviousText>
      )}
      {showsCalories && (
        <Text variant="label" weight="regular">
          {hasKnownKcal(item) ? kcalText : MISSING_VALUE}
        </Text>
      )}
    </Row>
  );
}

function RemovedItemRow({ item }: { item: MealItem }) {
  const { formatNumber } = useFormat();
  const { calories: showsCalories } = useTracking();
  return (
    <Row gap="sm" align="baseline">
      <Text variant="caption" tone="textMuted" style={styles.description}>
        <PreviousText>{item.name}</PreviousText>
        <ChangeLabel change="removed" />
      </Text>
      {showsCalories && <PreviousText>{formatNumber(item.kcal)}</PreviousText>}
    </Row>
  );
}

function ChangeLabel({ change }: { change: 'added' | 'removed' }) {
  const { t } = useTranslation();
  return (
    <>
      {' · '}
      <Text variant="caption" weight="semibold" tone="meal">
        {t(`cards.items.${change}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  description: { flex: 1 },
});
