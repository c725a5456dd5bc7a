import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { useProgressText } from '@/components/cycle/useProgressText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RingSummary } from '@/components/ui/RingSummary';
import { Skeleton } from '@/components/ui/Skeleton';
import type { CycleOutlook, CycleProgress } from '@/domain/cycle/cycle';
import { useQueuedWrites, useSyncFailure } from '@/hooks/useSyncStatus';
import { useWrites } from '@/hooks/useWrites';
import { sizes } from '@/theme/tokens';

import { PHASE_AREAS, PhaseLegend } from './PhaseLegend';

const PROMPT_ICONS = {
  empty: 'calendar-heart',
  stale: 'calendar-refresh-outline',
  paused: 'pause-circle-outline',
} as const;

interface OutlookCardProps {
  outlook: CycleOutlook | undefined;
  failure: Failure | null;
  onRetry(): void;
}

export function OutlookCard({ outlook, failure, onRetry }: OutlookCardProps) {
  const { t } = useTranslation();
  if (outlook) {
    return 'cycleDay' in outlook ? (
      <ProgressCard progress={outlook} />
    ) : (
      <Prompt kind={outlook.kind} />
    );
  }
  if (!failure) return <Skeleton height={sizes.ring.lg} />;
  return (
    <Notice
      icon="cloud-off-outline"
      area="cycle"
      title={t('cycle.loadFailed.title')}
      message={t('cycle.loadFailed.message')}
    >
      <Button label={t('common.retry')} tone="cycle" isCompact onPress={onRetry} />
    </Notice>
  );
}

function Prompt({ kind }: { kind: keyof typeof PROMPT_ICONS }) {
  const { t } = useTranslation();
  const { updateProfile } = useWrites();
  const resumeButton = (
    <Button
      label={t('cycle.resume')}
      tone="cycle"
      isCompact
      onPress={() => updateProfile({ cyclePredictionsPaused: false })}
    />
  );
  return (
    <Notice
      icon={PROMPT_ICONS[kind]}
      area="cycle"
      title={t(`cycle.prompts.${kind}.title`)}
      message={t(`cycle.prompts.${kind}.message`)}
    >
      {kind === 'paused' ? resumeButton : undefined}
    </Notice>
  );
}

function ProgressCard({ progress }: { progress: CycleProgress }) {
  const { t } = useTranslation();
  const { title, detail } = useProgressText(progress);
  const syncFailure = useSyncFailure();
  const hasUnsentDays = useQueuedWrites().some(
    ({ payload }) => payload.kind === 'record' && payload.collection === 'cycleDays',
  );
  return (
    <Card area="cycle">
      <RingSummary
        area={progress.phase ? PHASE_AREAS[progress.phase] : 'cycle'}
        segments={progress.phaseSpans.map((span) => ({ ...span, area: PHASE_AREAS[span.phase] }))}
        progress={progress.ratio}
        ringTitle={t('cycle.dayNumber', { day: progress.cycleDay })}
        ringCaption={t('cycle.ofCycle')}
        overline={progress.phase ? t(`cycle.phases.${progress.phase}`) : undefined}
        title={title}
        message={syncFailure && hasUnsentDays ? t('cycle.status.pending') : detail}
      />
      <PhaseLegend phases={progress.phaseSpans.map(({ phase }) => phase)} />
    </Card>
  );
}
