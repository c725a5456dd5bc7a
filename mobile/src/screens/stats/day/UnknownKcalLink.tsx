import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meal } from '@/api/types';
import { openEntryForm } from '@/components/entries/openEntryForm';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countUnknownKcalItems } from '@/domain/entries/diary';
import { spacing } from '@/theme/tokens';

/** Counts the foods that the total of `meals` omits, and opens the first meal that has one. */
export function UnknownKcalLink({ meals }: { meals: Meal[] }) {
  const { t } = useTranslation();
  const record = meals.find((meal) => countUnknownKcalItems([meal]) > 0);
  if (!record) return null;
  return (
    <Touchable onPress={() => openEntryForm({ collection: 'meals', record })} style={styles.link}>
      <Row justify="center" wrap style={styles.texts}>
        <Text variant="caption" tone="textMuted" align="center">
          {t('diary.unknownKcalCount', { count: countUnknownKcalItems(meals) })}
        </Text>
        <Text variant="caption" weight="semibold" tone="meal">
          {t('diary.addKcal')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the text, and extends into the card's padding.
  link: { marginVertical: -spacing.md },
  texts: { columnGap: spacing.sm },
});
