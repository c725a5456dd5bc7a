import { useTranslation } from 'react-i18next';

import { EntryValue } from '@/components/entries/EntryValue';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { openFastForm } from '@/components/fasting/openFastForm';
import { useFastFormat } from '@/components/fasting/useFastFormat';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeRow } from '@/components/ui/SwipeRow';
import type { EndedFast } from '@/domain/fasting/fasting';
import { joinDetails } from '@/domain/text';
import { useRecordSyncState } from '@/hooks/useSyncStatus';
import { useWrites } from '@/hooks/useWrites';

export function FastEntryRow({ fast }: { fast: EndedFast }) {
  const { t } = useTranslation();
  const { formatResult } = useFastFormat();
  const { deleteWithUndo } = useWrites();
  const syncState = useRecordSyncState(fast.id);
  return (
    <SwipeRow onDelete={() => deleteWithUndo('fasts', fast)}>
      <ListRow
        {...RECORD_APPEARANCES.fasts}
        title={t('entries.types.fasts')}
        subtitle={joinDetails([
          formatResult(fast),
          syncState !== 'synced' && t(`sync.states.${syncState}`),
        ])}
        subtitleTone={syncState === 'rejected' ? 'danger' : 'textMuted'}
        accessory={<EntryValue value={fast.plan} unit={t('stats.plan')} />}
        onPress={() => openFastForm(fast)}
      />
    </SwipeRow>
  );
}
