import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/fields/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { getUnitName } from '@/domain/entries/itemQuantities';
import { hasKnownKcal } from '@/domain/entries/mealItems';
import { joinDetails } from '@/domain/text';
import { useTracking } from '@/hooks/useTracking';
import { spacing } from '@/theme/tokens';

import { FoodRow } from './FoodRow';
import { FieldError, NumberBox, NumberField } from './NumberField';
import { useDraftUnits } from './useDraftUnits';
import { useItemDrafts, type ItemDraft } from './useItemDrafts';
import { useItemText } from './useItemText';

interface ItemEditorProps {
  draft: ItemDraft;
  isExpanded: boolean;
  shouldFocus: boolean;
  /** The meal's own Calories field edits its only item. */
  isOnlyItem: boolean;
  isSubmitted: boolean;
  onToggle(): void;
  onChange(draft: ItemDraft): void;
  onRemove(): void;
}

/** A row of the meal, which expands to its amount and unit. */
export function ItemEditor({ draft, onChange, ...props }: ItemEditorProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { changeAmount, changeKcal, changeName, changeUnit, findErrors } = useItemDrafts();
  const { describeCountedPortion, describeWeightAndSource } = useItemText();
  const { item } = draft;
  const errors = props.isSubmitted ? findErrors(draft) : {};
  const isExpanded = props.isExpanded || Boolean(errors.name ?? errors.amount ?? errors.kcal);
  const units = useDraftUnits(draft, isExpanded);
  const needsKcal = showsCalories && draft.kcalText === '';
  const isJustPicked =
    props.shouldFocus && !needsKcal && item.grams !== null && hasKnownKcal(draft.baseItem);

  return (
    <Column>
      <FoodRow
        name={item.name}
        details={joinDetails([
          !isExpanded && describeCountedPortion(item),
          describeWeightAndSource(item),
        ])}
        kcal={needsKcal || !hasKnownKcal(item) ? undefined : item.kcal}
        isExpanded={isExpanded}
        onPress={props.onToggle}
      />
      {isExpanded && (
        <Column gap="xs" style={styles.editor}>
          <Row gap="sm" align="flex-start">
            <NumberBox
              label={t('foods.amount')}
              autoFocus={props.shouldFocus && !needsKcal}
              value={draft.amountText}
              error={errors.amount}
              onChangeText={(text) => onChange(changeAmount(draft, text))}
            />
            <Row grow wrap style={styles.units}>
              {units.map((unit) => (
                <Chip
                  key={unit.label}
                  role="radio"
                  area="meal"
                  label={getUnitName(unit.label)}
                  isSelected={unit.label === draft.unit.label}
                  onPress={() => onChange(changeUnit(draft, unit))}
                />
              ))}
            </Row>
            <Column style={styles.remove}>
              <IconButton
                variant="plain"
                icon="trash-can-outline"
                tone="textMuted"
                label={t('foods.removeItem', { name: item.name })}
                onPress={props.onRemove}
              />
            </Column>
          </Row>
          <FieldError error={errors.amount} />
          {item.grams === null && item.nutritionSource !== 'saved' && (
            <TextField
              label={t('foods.itemName')}
              maxLength={bounds.MealItem.name.maxLength}
              value={item.name}
              error={errors.name}
              onChangeText={(text) => onChange(changeName(draft, text))}
            />
          )}
          {showsCalories && !props.isOnlyItem && !isJustPicked && (
            <NumberField
              label={t('foods.itemKcal')}
              unit={t('units.kcal')}
              inputMode="numeric"
              autoFocus={props.shouldFocus && needsKcal}
              value={draft.kcalText}
              error={errors.kcal}
              onChangeText={(text) => onChange(changeKcal(draft, text))}
            />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  editor: { paddingBottom: spacing.sm },
  units: { columnGap: spacing.xs, paddingTop: spacing.xxs },
  remove: { marginHorizontal: -spacing.sm, paddingTop: spacing.xxs },
});
