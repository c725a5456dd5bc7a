import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { closeSheet } from '@/stores/overlays';

const TOPICS = [
  { name: 'period', icon: 'water-outline', area: 'cycle' },
  { name: 'ovulation', icon: 'sprout-outline', area: 'goal' },
  { name: 'limits', icon: 'alert-circle-outline', area: 'weight' },
] as const;

export function AboutEstimatesSheet() {
  const { t } = useTranslation();
  return (
    <>
      <SheetTitle title={t('cycle.about.title')} />
      <Section>
        {TOPICS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`cycle.about.${name}Title`)}
            subtitle={t(`cycle.about.${name}`)}
          />
        ))}
      </Section>
      <Button label={t('common.done')} tone="cycle" onPress={closeSheet} />
    </>
  );
}
