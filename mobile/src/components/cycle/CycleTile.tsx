import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MISSING_VALUE } from '@/components/ui/Metric';
import { MetricTile } from '@/components/ui/MetricTile';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { CycleProgress } from '@/domain/cycle/cycle';
import { useToneColor } from '@/theme/theme';

import { useCyclePrediction } from './useCycle';
import { useProgressText } from './useProgressText';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';

export function CycleTile() {
  const { t } = useTranslation();
  const { outlook, failure } = useCyclePrediction();
  if (!outlook)
    return (
      <TileFrame
        value={MISSING_VALUE}
        caption={failure ? t('cycle.loadFailed.title') : undefined}
      />
    );
  if ('cycleDay' in outlook) return <ProgressTile progress={outlook} />;
  return <TileFrame value={MISSING_VALUE} caption={t(`cycle.prompts.${outlook.kind}.short`)} />;
}

function ProgressTile({ progress }: { progress: CycleProgress }) {
  const { t } = useTranslation();
  const color = useToneColor('cycle');
  const { title } = useProgressText(progress);
  return (
    <TileFrame value={t('cycle.dayNumber', { day: progress.cycleDay })} caption={title}>
      <ProgressBar progress={progress.ratio} color={color} />
    </TileFrame>
  );
}

function TileFrame(props: { value: string; caption?: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MetricTile
      {...RECORD_APPEARANCES.cycleDays}
      label={t('entries.types.cycleDays')}
      onPress={() => navigation.navigate('Cycle')}
      {...props}
    />
  );
}
