import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useToneColor } from '@/theme/theme';

import type { ExportProgress } from './exportAccount';

/** How full the bar is when each step starts. */
const START_FRACTIONS = { records: 0.1, photos: 0.3, archive: 0.9 };

function computeFraction(progress: ExportProgress): number {
  if (progress.step !== 'photos') return START_FRACTIONS[progress.step];
  const photoSpan = START_FRACTIONS.archive - START_FRACTIONS.photos;
  return START_FRACTIONS.photos + (photoSpan * progress.number) / progress.photoCount;
}

export function ExportProgressCard({ progress }: { progress: ExportProgress }) {
  const { t } = useTranslation();
  return (
    <Card area="profile" role="status">
      <Text weight="semibold">{t(`dataExport.steps.${progress.step}`, progress)}</Text>
      <ProgressBar progress={computeFraction(progress)} color={useToneColor('profile')} />
    </Card>
  );
}
