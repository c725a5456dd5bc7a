import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isRecipe } from '@/domain/entries/batches';
import { spacing } from '@/theme/tokens';

import { FormNumberField } from './NumberField';
import { RowList } from './RowList';
import type { MealFormApi } from './useMealFields';

interface BatchFieldsProps {
  control: MealFormApi['control'];
  /** False in the form of a saved recipe, which logs nothing and is always kept. */
  isLogged: boolean;
}

/** What the items make, how much of that was eaten, and whether to keep them under a name. */
export function BatchFields({ control, isLogged }: BatchFieldsProps) {
  const { t } = useTranslation();
  const { field: unitField } = useController({ control, name: 'yieldUnit' });
  const { field: keepField } = useController({ control, name: 'isKept' });
  const [makes, eaten] = useWatch({ control, name: ['makes', 'eaten'] });
  const yieldUnit = unitField.value;
  const isWeighed = yieldUnit === 'g';
  const hasYield = isRecipe({ yieldUnit, makes, eaten });
  const keepLabel = t(hasYield ? 'savedFoods.keepRecipe' : 'savedFoods.keepMeal');
  const describeUnit = (text: string) =>
    isWeighed ? t('units.g') : t('savedFoods.servings', { count: text === '1' ? 1 : 2 });

  return (
    <RowList>
      <FormNumberField
        key={`makes.${yieldUnit}`}
        control={control}
        name={`makes.${yieldUnit}`}
        label={t('savedFoods.makes')}
        unit={describeUnit(makes[yieldUnit])}
        link={{
          label: t(isWeighed ? 'savedFoods.byServings' : 'savedFoods.byWeight'),
          onPress: () => unitField.onChange(isWeighed ? 'serving' : 'g'),
        }}
      />
      {isLogged && (
        <FormNumberField
          key={`eaten.${yieldUnit}`}
          control={control}
          name={`eaten.${yieldUnit}`}
          label={t('savedFoods.eaten')}
          unit={describeUnit(eaten[yieldUnit])}
        />
      )}
      {isLogged && (
        <Touchable
          role="checkbox"
          aria-label={keepLabel}
          aria-checked={keepField.value}
          onPress={() => keepField.onChange(!keepField.value)}
          style={styles.padded}
        >
          <Row gap="sm">
            <Column grow>
              <Text weight="semibold">{keepLabel}</Text>
            </Column>
            <Icon
              name={keepField.value ? 'star' : 'star-outline'}
              size="lg"
              tone={keepField.value ? 'warning' : 'textMuted'}
            />
          </Row>
        </Touchable>
      )}
      {keepField.value && (
        <Column style={styles.padded}>
          <FormTextField
            control={control}
            name="name"
            label={t(hasYield ? 'savedFoods.recipeName' : 'savedFoods.mealName')}
            placeholder={t(hasYield ? 'savedFoods.recipeExample' : 'savedFoods.mealExample')}
          />
        </Column>
      )}
    </RowList>
  );
}

const styles = StyleSheet.create({
  padded: { paddingVertical: spacing.md },
});
