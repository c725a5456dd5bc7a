import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { MetricTile } from '@/components/ui/MetricTile';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { type Cycle, type CyclePrediction } from '@/domain/cycle/cycle';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

import { useCycleExclusion } from './useCycleExclusion';

export function CycleHistory({ prediction }: { prediction: CyclePrediction }) {
  const { t } = useTranslation();
  return (
    <>
      {prediction.meanCycleLength !== null && (
        <Row gap="md" align="stretch">
          <MetricTile
            area="cycle"
            icon="autorenew"
            label={t('cycle.history.cycleLength')}
            value={String(prediction.meanCycleLength)}
            unit={t('cycle.dayUnit', { count: prediction.meanCycleLength })}
          />
          <MetricTile
            area="cycle"
            icon="water-outline"
            label={t('cycle.history.periodLength')}
            value={String(prediction.periodLength)}
            unit={t('cycle.dayUnit', { count: prediction.periodLength })}
          />
        </Row>
      )}
      <Section title={t('cycle.history.title')}>
        {prediction.cycles.map((cycle) => (
          <CycleRow key={cycle.start} cycle={cycle} />
        ))}
      </Section>
    </>
  );
}

/** The switch sets whether the cycle counts toward the average. */
function CycleRow({ cycle }: { cycle: Cycle }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { isExcluded, setExcluded } = useCycleExclusion(cycle);
  const date = formatDate(cycle.start, { year: 'numeric', month: 'short', day: 'numeric' });
  const title = t('cycle.history.from', { date });
  const formatSubtitle = (status: Cycle['status']) =>
    joinDetails([t('cycle.days', { count: cycle.length }), t(`cycle.history.statuses.${status}`)]);

  if (cycle.status === 'paused') {
    return <ListRow icon="pause" area="cycle" title={title} subtitle={formatSubtitle('paused')} />;
  }
  return (
    <SwitchRow
      icon="calendar-range"
      area="cycle"
      title={title}
      subtitle={formatSubtitle(isExcluded ? 'excluded' : 'counted')}
      value={!isExcluded}
      onChange={(isCounted) => setExcluded(!isCounted)}
    />
  );
}
