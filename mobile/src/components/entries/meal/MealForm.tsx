import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { EntryFormLayout } from '../EntryFormLayout';
import type { EntryFormProps } from '../useEntryEditor';
import { FoodSearch } from './FoodSearch';
import { MealItemCard } from './MealItemCard';
import { MealTotals } from './MealTotals';
import { NoItems } from './NoItems';
import { useMealForm } from './useMealForm';
import { useMealItems } from './useMealItems';

const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
const { maxItems } = bounds.MealWrite.items;

export function MealForm(props: EntryFormProps<'meals'>) {
  const { t } = useTranslation();
  const { editor, form, mealType, saveMeal } = useMealForm(props);
  const { drafts, ...items } = useMealItems(form, props.record?.source ?? 'form');
  const query = useWatch({ control: form.control, name: 'query' });

  return (
    <EntryFormLayout editor={editor} control={form.control} onSave={saveMeal}>
      {drafts.length < maxItems ? (
        <FoodSearch
          control={form.control}
          onAddItem={items.addItem}
          onAddManualItem={items.addManualItem}
        />
      ) : (
        <Text tone="textMuted">{t('foods.itemLimit', { maxItems })}</Text>
      )}
      <Column gap="sm" style={styles.items}>
        {drafts.length === 0 && query === '' && <NoItems />}
        {drafts.map((draft) => (
          <MealItemCard
            key={draft.key}
            draft={draft}
            isExpanded={draft.key === items.expandedKey}
            isOnlyItem={drafts.length === 1}
            isSubmitted={items.isSubmitted}
            onToggle={() => items.toggleDraft(draft.key)}
            onChange={items.replaceDraft}
            onRemove={() => items.removeDraft(draft.key)}
          />
        ))}
      </Column>
      <MealTotals control={form.control} onChange={items.changeTotal} />
      <SegmentedControl
        label={t('foods.mealType')}
        options={MEAL_TYPES.map((value) => ({ value, label: t(`entries.mealTypes.${value}`) }))}
        value={mealType}
        onChange={(value) => form.setValue('chosenMealType', value, { shouldDirty: true })}
      />
    </EntryFormLayout>
  );
}

const styles = StyleSheet.create({ items: { flexGrow: 1 } });
