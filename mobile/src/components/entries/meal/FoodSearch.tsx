import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { TextField } from '@/components/ui/fields/TextField';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Stack';
import { listRecentItems, type Food, type MealItem } from '@/domain/entries/mealItems';
import { useRecords } from '@/hooks/useRecords';

import { FoodResults } from './FoodResults';
import type { MealFormApi } from './useMealForm';

const MAX_RECENT_CHIPS = 12;

interface FoodSearchProps {
  control: MealFormApi['control'];
  onAddItem(item: MealItem, portions?: Food['portions']): void;
  onAddManualItem(name: string): void;
}

export function FoodSearch({ control, ...actions }: FoodSearchProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'query' });
  const meals = useRecords('meals');
  const recentItems = useMemo(() => listRecentItems(meals), [meals]);
  const query = field.value.trim();
  const { maxLength } = bounds.MealWrite.description;
  const isTooLong = query.length > maxLength;

  return (
    <Column gap="sm">
      <TextField
        label={t('entries.fields.description')}
        placeholder={t('foods.searchPlaceholder')}
        value={field.value}
        error={isTooLong ? t('validation.tooLong', { maxLength }) : fieldState.error?.message}
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={field.onChange}
        accessory={
          query ? (
            <IconButton
              variant="plain"
              icon="close-circle"
              tone="textMuted"
              label={t('foods.clearSearch')}
              onPress={() => field.onChange('')}
            />
          ) : (
            <Icon name="magnify" tone="textMuted" />
          )
        }
      />
      {query !== '' && !isTooLong && (
        <FoodResults query={query} recentItems={recentItems} {...actions} />
      )}
      {query === '' && recentItems.length > 0 && (
        <ChipScroller>
          {recentItems.slice(0, MAX_RECENT_CHIPS).map((item) => (
            <Chip
              key={item.name}
              icon="history"
              area="meal"
              label={item.name}
              onPress={() => actions.onAddItem(item)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}
