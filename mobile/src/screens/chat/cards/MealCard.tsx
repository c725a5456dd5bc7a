import isDeepEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';

import type { Meal } from '@/api/types';
import { EntryValue } from '@/components/entries/EntryValue';
import { useItemText } from '@/components/entries/meal/useItemText';
import { openEntryForm } from '@/components/entries/openEntryForm';
import type { RecordCardData } from '@/domain/chat/cards';
import { revertChange } from '@/domain/chat/cardState';
import { pairItems } from '@/domain/chat/itemChanges';
import { joinDetails } from '@/domain/text';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import { MealItems } from './MealItems';
import { RecordCard } from './RecordCard';
import { useEntryCardTexts } from './useEntryCardTexts';

export function MealCard({ card, meal }: { card: RecordCardData; meal: Meal }) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatNumber } = useFormat();
  const { describeCount, describeWeightAndSource } = useItemText();
  const entry = { collection: 'meals', record: meal } as const;
  const texts = useEntryCardTexts(card, entry);
  const previousItems = revertChange(card, meal).items;
  const macrosText = showsCalories
    ? t('entries.macros', {
        protein: formatNumber(meal.proteinG),
        carbs: formatNumber(meal.carbsG),
        fat: formatNumber(meal.fatG),
      })
    : undefined;
  const sharedProps = {
    ...entry,
    card,
    title: texts.title,
    icon: texts.copyText ? ('content-copy' as const) : undefined,
    accessory: <EntryValue value={texts.value} unit={texts.unit} />,
    compactValue: texts.quantity,
    previousValue: texts.previousQuantity,
    onEdit: () => openEntryForm(entry),
  };

  if (meal.items.length > 1 || !isDeepEqual(previousItems, meal.items)) {
    const [source, ...otherSources] = new Set(meal.items.map((item) => item.nutritionSource));
    const hasOneSource = source !== undefined && otherSources.length === 0;
    // The rows name the foods, so the heading names the meal.
    return (
      <RecordCard
        {...sharedProps}
        heading={t(`entries.mealTypes.${meal.mealType}`)}
        subtitle={joinDetails([texts.timeText, macrosText && preventLineBreaks(macrosText)])}
        savedText={texts.copyText}
        note={hasOneSource ? t(`foods.sources.${source}`) : undefined}
      >
        <MealItems changes={pairItems(previousItems, meal.items)} showsSources={!hasOneSource} />
      </RecordCard>
    );
  }
  const [item] = meal.items;
  return (
    <RecordCard
      {...sharedProps}
      subtitle={joinDetails([item && describeCount(item), ...texts.details, texts.timeText])}
      savedText={macrosText}
      note={texts.copyText ?? (item && describeWeightAndSource(item))}
    />
  );
}
