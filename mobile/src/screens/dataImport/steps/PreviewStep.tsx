import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { useFormat } from '@/hooks/useFormat';

import { countNewRecords, type ImportPreview } from '../importRequests';
import { SOURCES } from '../sources';
import { CountTiles } from '../summary/CountTiles';
import { HistoryWindowNotice } from '../summary/HistoryWindowNotice';
import { SampleRows } from '../summary/SampleRows';
import { SkippedRows } from '../summary/SkippedRows';
import type { ImportRequest } from '../useDataImport';
import { useDateRangeText } from '../useDateRangeText';

interface PreviewStepProps {
  request: ImportRequest;
  preview: ImportPreview | null;
  /** Why the last attempt to import failed. */
  failure?: Failure;
  onImport(): Promise<void>;
  onChooseFile(): Promise<void>;
}

export function PreviewStep({ request, preview, failure, ...props }: PreviewStepProps) {
  const { t } = useTranslation();
  const { formatFailure, formatNumber } = useFormat();
  const dateRange = useDateRangeText(preview ?? { firstDate: null, lastDate: null });
  const recordCount = preview ? countNewRecords(preview) : 0;
  const photoCount = request.photos.length;
  const hasNewContent = recordCount + photoCount > 0;
  const source = SOURCES[preview?.source ?? 'haru'].name;
  const importLabel =
    recordCount > 0
      ? t('dataImport.importRecords', { count: recordCount, number: formatNumber(recordCount) })
      : t('dataImport.importPhotos');

  const footer = (
    <>
      {failure && (
        <Notice
          icon="alert-circle-outline"
          area="danger"
          title={t('dataImport.failedTitle')}
          message={formatFailure(failure)}
        />
      )}
      {hasNewContent && (
        <Button
          label={failure ? t('common.retry') : importLabel}
          tone="profile"
          onPress={props.onImport}
        />
      )}
      <Button
        label={t('dataImport.chooseAnother')}
        variant={hasNewContent ? 'text' : 'filled'}
        tone="profile"
        onPress={props.onChooseFile}
      />
    </>
  );

  return (
    <StackScreen area="profile" title={t('dataImport.previewTitle')} footer={footer}>
      <ScreenIntroduction
        title={hasNewContent ? t('dataImport.fromSource', { source }) : t('dataImport.nothingNew')}
        message={dateRange ?? request.name}
      />
      <CountTiles counts={preview?.counts ?? {}} photoCount={photoCount} />
      {preview && (
        <>
          <HistoryWindowNotice firstDate={preview.firstDate} />
          <SampleRows samples={preview.samples} />
          <SkippedRows preview={preview} />
        </>
      )}
    </StackScreen>
  );
}
