import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { SectionTitle } from '@/components/ui/Section';
import { useSyncFailure } from '@/hooks/useSyncStatus';

import { PastImports } from '../PastImports';
import { SourceGrid } from '../SourceGrid';

export function StartStep({ onChooseFile }: { onChooseFile(): Promise<void> }) {
  const { t } = useTranslation();
  const isOffline = useSyncFailure()?.code === 'network_unavailable';
  return (
    <StackScreen
      area="profile"
      footer={
        <Button
          label={t('dataImport.chooseFile')}
          icon="file-upload-outline"
          tone="profile"
          onPress={onChooseFile}
        />
      }
    >
      <ScreenIntroduction title={t('dataImport.title')} message={t('dataImport.introduction')} />
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          area="weight"
          title={t('dataImport.offlineTitle')}
          message={t('dataImport.offlineMessage')}
        />
      )}
      <PastImports />
      <SectionTitle title={t('dataImport.sourcesTitle')} />
      <SourceGrid onChooseFile={onChooseFile} />
    </StackScreen>
  );
}
