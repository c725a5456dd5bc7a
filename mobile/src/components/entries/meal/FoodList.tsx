import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { spacing } from '@/theme/tokens';

import { ChoiceRow } from './ChoiceRow';
import { FoodRow, RowAction } from './FoodRow';
import { ListActions } from './ListActions';
import { RowList } from './RowList';
import type { FoodChoice } from './useFoodChoices';
import type { FoodTab } from './useOwnChoices';

const PAGE_SIZE = 7;
const EMPTY_ICONS = { recent: 'history', saved: 'star-outline', recipes: 'pot-steam' } as const;

interface FoodListProps {
  tab: FoodTab;
  choices: FoodChoice[];
  /** The selected choices, with their amounts as edited. */
  selectedChoices: FoodChoice[];
  onOpen(choice: FoodChoice): void;
  onToggle(choice: FoodChoice): void;
  /** Without `food`, starts a new recipe. Undefined where saved foods cannot be edited. */
  onEdit?(food?: SavedFoodFields): void;
}

/** One tab of the picker, under the selected foods that the tab does not show. */
export function FoodList({ tab, choices, selectedChoices, onEdit, ...actions }: FoodListProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [isEditing, setIsEditing] = useState(false);
  const visibleChoices = choices.slice(0, visibleCount);
  const unlistedChoices = selectedChoices.filter(
    ({ key }) => !visibleChoices.some((choice) => choice.key === key),
  );

  function renderChoice(choice: FoodChoice) {
    const { key, name, savedFood } = choice;
    if (isEditing && onEdit && savedFood) {
      const editFood = () => onEdit(savedFood);
      const label = t('savedFoods.editNamed', { name });
      const action = <RowAction icon="pencil-outline" aria-label={label} onPress={editFood} />;
      return (
        <FoodRow
          key={key}
          name={name}
          details={choice.amountText}
          action={action}
          onPress={editFood}
        />
      );
    }
    const selected = selectedChoices.find((candidate) => candidate.key === key);
    return (
      <ChoiceRow
        key={key}
        choice={selected ?? choice}
        isSelected={Boolean(selected)}
        {...actions}
      />
    );
  }

  const hasMore = visibleCount < choices.length;
  const isEditable = onEdit !== undefined && tab !== 'recent';
  const newRecipeAction =
    onEdit && tab === 'recipes'
      ? { label: t('savedFoods.newRecipe'), onPress: () => onEdit() }
      : undefined;
  const link = { variant: 'text', tone: 'meal' } as const;
  return (
    <>
      {unlistedChoices.length > 0 && (
        <Card area="meal" style={styles.selection}>
          <Text variant="label" tone="meal" role="heading">
            {t('foods.added')}
          </Text>
          <DividedList>{unlistedChoices.map(renderChoice)}</DividedList>
        </Card>
      )}
      {choices.length > 0 && (
        <RowList>
          {visibleChoices.map(renderChoice)}
          {(hasMore || isEditable) && (
            <ListActions>
              {hasMore && (
                <Button
                  {...link}
                  icon="chevron-down"
                  label={t('foods.showMore')}
                  onPress={() => setVisibleCount(visibleCount * 3)}
                />
              )}
              {newRecipeAction && <Button {...link} icon="plus" {...newRecipeAction} />}
              {isEditable && (
                <Button
                  {...link}
                  icon={isEditing ? 'check' : 'playlist-edit'}
                  label={t(isEditing ? 'common.done' : 'savedFoods.editList')}
                  onPress={() => setIsEditing(!isEditing)}
                />
              )}
            </ListActions>
          )}
        </RowList>
      )}
      {choices.length === 0 && (tab !== 'recent' || unlistedChoices.length === 0) && (
        <EmptyState
          area="meal"
          icon={EMPTY_ICONS[tab]}
          title={t(`foods.empty.${tab}.title`)}
          message={t(`foods.empty.${tab}.message`)}
          action={newRecipeAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selection: { gap: 0, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
