import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/stores/overlays';

import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { TARGET_APPEARANCES } from './targetAppearances';
import { CalorieTargetForm, GlassSizeForm, WaterTargetForm } from './targetForms';

export function TargetsSection() {
  const { t } = useTranslation();
  const { formatKcal, formatVolume } = useFormat();
  const { calorieTarget, waterTargetGlasses, glassMl } = useAccount((account) => account.targets);
  return (
    <Section title={t('targets.title')}>
      <ListRow
        {...TARGET_APPEARANCES.calorieTarget}
        title={t('targets.calorieTarget')}
        subtitle={formatKcal(calorieTarget)}
        onPress={() => openSheet(<CalorieTargetForm />)}
      />
      <ListRow
        {...TARGET_APPEARANCES.waterTargetGlasses}
        title={t('targets.waterTargetGlasses')}
        subtitle={t('units.quantity', {
          value: waterTargetGlasses,
          unit: t('units.glasses', { count: waterTargetGlasses }),
        })}
        onPress={() => openSheet(<WaterTargetForm />)}
      />
      <ListRow
        {...TARGET_APPEARANCES.glassMl}
        title={t('targets.glassMl')}
        subtitle={formatVolume(glassMl)}
        onPress={() => openSheet(<GlassSizeForm />)}
      />
    </Section>
  );
}
