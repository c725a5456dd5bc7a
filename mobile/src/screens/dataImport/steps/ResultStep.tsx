import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Notice } from '@/components/ui/Notice';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Column } from '@/components/ui/Stack';

import { countNewRecords } from '../importRequests';
import { CountTiles } from '../summary/CountTiles';
import { HistoryWindowNotice } from '../summary/HistoryWindowNotice';
import { SkippedRows } from '../summary/SkippedRows';
import type { ImportOutcome } from '../useDataImport';

export function ResultStep({ outcome, onDone }: { outcome: ImportOutcome; onDone(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { result, photoCount, rejectedPhotoCount } = outcome;
  const hasNewContent = (result ? countNewRecords(result) : 0) + photoCount > 0;

  /** Opens the month of the last imported record, because today usually has none. */
  function openStats(): void {
    const params = result?.lastDate
      ? ({ period: 'month', date: result.lastDate } as const)
      : undefined;
    navigation.navigate('Tabs', { screen: 'Stats', params }, { pop: true });
  }

  const footer = (
    <>
      <Button label={t('dataImport.openStats')} tone="profile" onPress={openStats} />
      <Button label={t('common.done')} variant="text" tone="profile" onPress={onDone} />
    </>
  );
  return (
    <StackScreen area="profile" footer={footer}>
      <Column align="center">
        <Illustration icon="check" area="goal" />
      </Column>
      <ScreenIntroduction
        title={t(hasNewContent ? 'dataImport.doneTitle' : 'dataImport.nothingNew')}
        message={hasNewContent ? t('dataImport.doneMessage') : undefined}
      />
      <CountTiles counts={result?.counts ?? {}} photoCount={photoCount} />
      {rejectedPhotoCount > 0 && (
        <Notice
          icon="image-off-outline"
          area="weight"
          title={t('dataImport.rejectedPhotosTitle', { count: rejectedPhotoCount })}
          message={t('dataImport.rejectedPhotosMessage')}
        />
      )}
      {result && (
        <>
          <HistoryWindowNotice firstDate={result.firstDate} />
          <SkippedRows preview={result} />
        </>
      )}
    </StackScreen>
  );
}
