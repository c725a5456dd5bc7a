import { useTranslation } from 'react-i18next';

import { useFastFormat } from '@/components/fasting/useFastFormat';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Fast } from '@/domain/fasting/fasting';
import { useRecordTables } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';

const COLLECTIONS = ['fasts'] as const;

/** Says that `fast` replaced a later one that another device started, and offers that start. */
export function DisplacedFastNotice({ fast }: { fast: Fast }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFastFormat();
  const { deleteRecord, saveRecord } = useWrites();
  const { fasts } = useRecordTables(COLLECTIONS);
  const displaced = Object.values(fasts).find(({ displacedById }) => displacedById === fast.id);
  if (!displaced) return null;

  const dismissNotice = () => deleteRecord('fasts', { ...displaced, displacedById: null });
  const applyLaterStart = async () =>
    (await saveRecord('fasts', { ...fast, startAt: displaced.startAt, plan: displaced.plan })) &&
    dismissNotice();

  return (
    <Notice
      icon="cellphone-link"
      area="goal"
      title={t('fasting.displaced.title')}
      message={t('fasting.displaced.message', {
        earlier: formatDayAndTime(fast.startAt),
        later: formatDayAndTime(displaced.startAt),
      })}
    >
      <Button
        label={t('fasting.displaced.useLater')}
        variant="text"
        tone="goal"
        onPress={applyLaterStart}
      />
      <Button label={t('fasting.displaced.keep')} tone="goal" isCompact onPress={dismissNotice} />
    </Notice>
  );
}
