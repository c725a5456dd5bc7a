import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/stores/overlays';

import { CalorieTargetSheet, GlassSizeSheet, WaterTargetSheet } from './targetSheets';

export function TargetsSection() {
  const { t } = useTranslation();
  const { formatKcal, formatVolume } = useFormat();
  const { calorieTarget, waterTargetGlasses, glassMl } = useAccount((account) => account.targets);
  return (
    <Section title={t('targets.title')}>
      <ListRow
        icon="fire"
        area="meal"
        title={t('targets.calorieTarget')}
        subtitle={formatKcal(calorieTarget)}
        onPress={() => openSheet(<CalorieTargetSheet />)}
      />
      <ListRow
        icon="water-outline"
        area="water"
        title={t('targets.waterTargetGlasses')}
        subtitle={t('units.quantity', {
          value: waterTargetGlasses,
          unit: t('units.glasses', { count: waterTargetGlasses }),
        })}
        onPress={() => openSheet(<WaterTargetSheet />)}
      />
      <ListRow
        icon="cup-outline"
        area="water"
        title={t('targets.glassMl')}
        subtitle={formatVolume(glassMl)}
        onPress={() => openSheet(<GlassSizeSheet />)}
      />
    </Section>
  );
}
