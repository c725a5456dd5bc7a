import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Stepper } from '@/components/ui/fields/Stepper';
import { TextField } from '@/components/ui/fields/TextField';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { FoodRow } from './FoodRow';
import type { AmountUnit } from './useAmountUnits';
import { useItemDrafts, type ItemDraft } from './useItemDrafts';
import { useItemText } from './useItemText';

interface MealItemCardProps {
  draft: ItemDraft;
  isExpanded: boolean;
  /** The meal's own Calories field edits its only item. */
  isOnlyItem: boolean;
  isSubmitted: boolean;
  onToggle(): void;
  onChange(draft: ItemDraft): void;
  onRemove(): void;
}

export function MealItemCard({ draft, onChange, ...props }: MealItemCardProps) {
  const { t } = useTranslation();
  const { formatGrams } = useFormat();
  const { changeAmount, changeKcal, changeName, changeUnit, findErrors, getAmountRule } =
    useItemDrafts();
  const { describeWeightAndSource } = useItemText();
  const { item } = draft;
  const errors = props.isSubmitted ? findErrors(draft) : {};
  const isExpanded = props.isExpanded || Boolean(errors.name ?? errors.amount ?? errors.kcal);
  const describeUnit = ({ kind, label, grams }: AmountUnit) =>
    joinDetails([label, kind === 'portion' && grams !== null && formatGrams(grams)]);

  return (
    <Section>
      <Row style={styles.header}>
        <Column grow>
          <FoodRow
            name={item.name}
            details={describeWeightAndSource(item)}
            kcal={draft.kcalText ? item.kcal : undefined}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            isExpanded={isExpanded}
            onPress={props.onToggle}
          />
        </Column>
        <IconButton
          variant="plain"
          icon="close"
          tone="textMuted"
          label={t('foods.removeItem', { name: item.name })}
          onPress={props.onRemove}
        />
      </Row>
      {isExpanded && (
        <Column gap="xs" style={styles.editor}>
          {item.grams === null && (
            <TextField
              label={t('foods.itemName')}
              maxLength={bounds.MealItem.name.maxLength}
              value={item.name}
              error={errors.name}
              onChangeText={(text) => onChange(changeName(draft, text))}
            />
          )}
          {draft.units.length > 1 && (
            <ChipScroller>
              {draft.units.map((unit) => (
                <Chip
                  key={unit.label}
                  role="radio"
                  area="meal"
                  label={describeUnit(unit)}
                  isSelected={unit.label === draft.unit.label}
                  onPress={() => onChange(changeUnit(draft, unit))}
                />
              ))}
            </ChipScroller>
          )}
          <Stepper
            rule={getAmountRule(draft.unit)}
            step={draft.unit.step}
            startValue={draft.amount}
            value={draft.amountText}
            error={errors.amount}
            onChange={(text) => onChange(changeAmount(draft, text))}
          />
          {!props.isOnlyItem && (
            <TextField
              label={t('foods.itemKcal')}
              unit={t('units.kcal')}
              inputMode="numeric"
              selectTextOnFocus
              value={draft.kcalText}
              error={errors.kcal}
              onChangeText={(text) => onChange(changeKcal(draft, text))}
            />
          )}
        </Column>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -spacing.md },
  editor: { paddingBottom: spacing.sm },
});
