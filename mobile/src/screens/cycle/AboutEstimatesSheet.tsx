import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { closeSheet } from '@/stores/overlays';

const TOPICS = [
  { name: 'period', icon: 'water-outline', area: 'cycle' },
  { name: 'ovulation', icon: 'sprout-outline', area: 'goal' },
  { name: 'limits', icon: 'alert-circle-outline', area: 'weight' },
] as const;

export function AboutEstimatesSheet() {
  const { t } = useTranslation();
  const isFertileWindowHidden = useAccount((account) => account.fertileWindowHidden);
  const topics = TOPICS.filter(({ name }) => name !== 'ovulation' || !isFertileWindowHidden);
  return (
    <>
      <SheetTitle title={t('cycle.about.title')} />
      <Section>
        {topics.map(({ name, ...appearance }) => (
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
