import { useTranslation } from 'react-i18next';

import { MacroTargetSheet } from '@/components/targets/MacroTargetSheet';
import {
  CalorieTargetSheet,
  GlassSizeSheet,
  WaterTargetSheet,
} from '@/components/targets/targetSheets';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';
import { openSheet } from '@/stores/overlays';

export function TargetsSection() {
  const { t } = useTranslation();
  const tracking = useTracking();
  const { formatGlasses, formatGrams, formatKcal, formatVolume } = useFormat();
  const targets = useAccount((account) => account.targets);
  const { calorieTarget, waterTargetGlasses, glassMl } = targets;

  function describeMacroTarget(macro: 'protein' | 'fat'): string {
    const grams = formatGrams(targets[`${macro}G`]);
    return targets[`${macro}TargetG`] ? grams : t('targets.defaultGrams', { grams });
  }

  if (!tracking.calories && !tracking.water) return null;
  return (
    <Section title={t('targets.title')}>
      {tracking.calories && (
        <>
          <ListRow
            icon="fire"
            area="meal"
            title={t('targets.calorieTarget')}
            subtitle={formatKcal(calorieTarget)}
            onPress={() => openSheet(<CalorieTargetSheet />)}
          />
          <ListRow
            icon="food-drumstick-outline"
            area="meal"
            title={t('targets.proteinTargetG')}
            subtitle={describeMacroTarget('protein')}
            onPress={() => openSheet(<MacroTargetSheet macro="protein" />)}
          />
          <ListRow
            icon="peanut-outline"
            area="meal"
            title={t('targets.fatTargetG')}
            subtitle={describeMacroTarget('fat')}
            onPress={() => openSheet(<MacroTargetSheet macro="fat" />)}
          />
          <ListRow
            icon="barley"
            area="meal"
            title={t('targets.carbsTarget')}
            subtitle={t('targets.remainingGrams', { grams: formatGrams(targets.carbsG) })}
          />
        </>
      )}
      {tracking.water && (
        <>
          <ListRow
            icon="water-outline"
            area="water"
            title={t('targets.waterTargetGlasses')}
            subtitle={formatGlasses(waterTargetGlasses)}
            onPress={() => openSheet(<WaterTargetSheet />)}
          />
          <ListRow
            icon="cup-outline"
            area="water"
            title={t('targets.glassMl')}
            subtitle={formatVolume(glassMl)}
            onPress={() => openSheet(<GlassSizeSheet />)}
          />
        </>
      )}
    </Section>
  );
}
