import { useTranslation } from 'react-i18next';

import { toFailure } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useQueuedWrites } from '@/hooks/useSyncStatus';

import { ExportProgressCard } from './ExportProgressCard';
import { useDataExport } from './useDataExport';

const CONTENTS = [
  { name: 'csv', icon: 'table-large', area: 'meal' },
  { name: 'photos', icon: 'image-multiple-outline', area: 'coach' },
  { name: 'json', icon: 'code-json', area: 'water' },
] as const;

const BUTTON_LABEL_KEYS = {
  idle: 'dataExport.start',
  pending: 'dataExport.start',
  success: 'dataExport.restart',
  error: 'common.retry',
} as const;

export function DataExportScreen() {
  const { t } = useTranslation();
  const unsyncedCount = useQueuedWrites().length;
  return (
    <StackScreen area="profile" footer={<ExportControls />}>
      <Column align="center">
        <Illustration icon="folder-zip-outline" area="profile" />
      </Column>
      <ScreenIntroduction title={t('dataExport.title')} message={t('dataExport.introduction')} />
      {unsyncedCount > 0 && (
        <Notice
          icon="cloud-off-outline"
          area="weight"
          title={t('dataExport.unsyncedTitle', { count: unsyncedCount })}
          message={t('dataExport.unsyncedMessage')}
        />
      )}
      <Section>
        {CONTENTS.map(({ name, icon, area }) => (
          <ListRow
            key={name}
            icon={icon}
            area={area}
            title={t(`dataExport.contents.${name}.title`)}
            subtitle={t(`dataExport.contents.${name}.subtitle`)}
          />
        ))}
      </Section>
    </StackScreen>
  );
}

function ExportControls() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { startExport, status, error, progress } = useDataExport();
  return (
    <>
      {status === 'pending' && <ExportProgressCard progress={progress} />}
      {status === 'success' && (
        <Notice
          icon="check-circle-outline"
          area="goal"
          title={t('dataExport.readyTitle')}
          message={t('dataExport.readyMessage')}
        />
      )}
      {status === 'error' && (
        <Notice
          icon="alert-circle-outline"
          area="danger"
          title={t('dataExport.failedTitle')}
          message={formatFailure(toFailure(error))}
        />
      )}
      <Button
        label={t(BUTTON_LABEL_KEYS[status])}
        icon="export-variant"
        tone="profile"
        isLoading={status === 'pending'}
        onPress={startExport}
      />
    </>
  );
}
