import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToneColor } from '@/theme/theme';

import type { ImportProgress } from '../useDataImport';

interface ProgressStepProps {
  fileName: string;
  /** Absent while the file is checked. */
  progress?: ImportProgress;
}

export function ProgressStep({ fileName, progress }: ProgressStepProps) {
  const { t } = useTranslation();
  const color = useToneColor('profile');
  return (
    <StackScreen area="profile">
      <Column grow justify="center" gap="sm" role="status">
        <EmptyState
          icon={progress ? 'tray-arrow-down' : 'file-search-outline'}
          area="profile"
          title={t(`dataImport.stages.${progress?.stage ?? 'checking'}`, { ...progress })}
          message={fileName}
        />
        {progress ? (
          <>
            <ProgressBar progress={progress.fraction} color={color} />
            <Text variant="label" tone="textMuted" align="center">
              {t('dataImport.percent', { percent: Math.floor(progress.fraction * 100) })}
            </Text>
          </>
        ) : (
          <ActivityIndicator color={color} />
        )}
      </Column>
    </StackScreen>
  );
}
