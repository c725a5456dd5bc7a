import { useTranslation } from 'react-i18next';

import { openCycleDayForm, openPeriodRangeForm } from '@/components/cycle/openCycleDayForm';
import { useCyclePrediction, useIsCycleTracked } from '@/components/cycle/useCycle';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { countAveragedCycles, type CyclePrediction } from '@/domain/cycle/cycle';
import { shiftDate } from '@/domain/dates';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { openSheet } from '@/stores/overlays';

import { AboutEstimatesSheet } from './AboutEstimatesSheet';
import { CycleCalendar } from './calendar/CycleCalendar';
import { CycleHistory } from './CycleHistory';
import { CycleSettings } from './CycleSettings';
import { LongCycleNotice } from './LongCycleNotice';
import { OutlookCard } from './OutlookCard';
import { PhaseSymptoms } from './PhaseSymptoms';
import { UnconfirmedStartNotice } from './UnconfirmedStartNotice';

const SUGGESTED_RANGE_DAYS = 5;

export function CycleScreen() {
  const { t } = useTranslation();
  const isTracked = useIsCycleTracked();
  return (
    <StackScreen
      area="cycle"
      title={t('entries.types.cycleDays')}
      headerAccessory={
        <IconButton
          icon="information-outline"
          label={t('cycle.about.title')}
          onPress={() => openSheet(<AboutEstimatesSheet />)}
        />
      }
    >
      <SyncNotice />
      {isTracked ? <TrackedCycle /> : <TrackingOffer />}
    </StackScreen>
  );
}

function TrackingOffer() {
  const { t } = useTranslation();
  const { updateProfile } = useWrites();
  return (
    <Column grow justify="center">
      <EmptyState
        {...RECORD_APPEARANCES.cycleDays}
        title={t('cycle.off.title')}
        message={t('cycle.off.message')}
        action={{
          label: t('cycle.off.action'),
          onPress: () => updateProfile({ cycleTracking: true }),
        }}
      />
    </Column>
  );
}

function TrackedCycle() {
  const { t } = useTranslation();
  const today = useCalendarDate();
  const { prediction, outlook, failure, retry } = useCyclePrediction();
  const isTodayLogged = useRecords('cycleDays').some(({ date }) => date === today);
  const recentRange = {
    firstDate: shiftDate(today, -SUGGESTED_RANGE_DAYS),
    lastDate: shiftDate(today, -1),
  };
  return (
    <>
      <OutlookCard outlook={outlook} failure={failure} onRetry={retry} />
      {prediction?.unconfirmedStart && (
        <UnconfirmedStartNotice date={prediction.unconfirmedStart} />
      )}
      {prediction?.longCycle && (
        <LongCycleNotice cycle={prediction.longCycle} periodLength={prediction.periodLength} />
      )}
      <CycleCalendar prediction={prediction} />
      <Column gap="xs">
        <Button
          label={t(isTodayLogged ? 'cycle.editToday' : 'cycle.logPeriod')}
          tone="cycle"
          onPress={() => openCycleDayForm(today)}
        />
        <Button
          label={t('cycle.addPastPeriod')}
          variant="text"
          tone="cycle"
          onPress={() => openPeriodRangeForm(recentRange)}
        />
        {prediction && <EstimateDisclaimer prediction={prediction} />}
      </Column>
      {outlook?.kind !== 'stale' && <PhaseSymptoms prediction={prediction} />}
      {prediction && prediction.cycles.length > 0 && <CycleHistory prediction={prediction} />}
      <CycleSettings isPaused={outlook?.kind === 'paused'} />
    </>
  );
}

function EstimateDisclaimer({ prediction }: { prediction: CyclePrediction }) {
  const { t } = useTranslation();
  const count = countAveragedCycles(prediction);
  const basis = count > 0 ? t('cycle.basis', { count }) : t('cycle.defaultBasis');
  return (
    <Text variant="caption" tone="textMuted" align="center">
      {[basis, t('cycle.notContraception')].join('\n')}
    </Text>
  );
}
