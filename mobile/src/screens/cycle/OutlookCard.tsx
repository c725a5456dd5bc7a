import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Failure } from '@/api/errors';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useProgressText } from '@/components/cycle/useProgressText';
import { Notice } from '@/components/Notice';
import { ProgressRing } from '@/components/ProgressRing';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { CycleOutlook, CycleProgress } from '@/domain/cycle';
import { useFormat } from '@/hooks/useFormat';
import { useQueuedWrites, useSyncFailure } from '@/hooks/useSyncStatus';
import { useWrites } from '@/hooks/useWrites';
import { sizes } from '@/theme/tokens';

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
  const { formatFailure } = useFormat();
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
      title={t('common.loadFailed')}
      message={formatFailure(failure)}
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
    <Card area="cycle" accessible>
      <Row gap="lg">
        <ProgressRing progress={progress.ratio} area="cycle" size="md">
          <Text variant="caption" tone="textMuted">
            {t('cycle.day')}
          </Text>
          <Text variant="metric">{progress.cycleDay}</Text>
        </ProgressRing>
        <Column grow gap="xxs">
          {progress.phase && (
            <Text variant="caption" weight="semibold" tone="cycle" style={styles.phase}>
              {t(`cycle.phases.${progress.phase}`)}
            </Text>
          )}
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" tone="textMuted">
            {syncFailure && hasUnsentDays ? t('cycle.status.pending') : detail}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ phase: { textTransform: 'uppercase' } });
