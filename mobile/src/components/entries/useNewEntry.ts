import { useTranslation } from 'react-i18next';

import { getDiaryDate } from '@/domain/diary/diaryDate';
import { useAccountSession } from '@/hooks/useAuth';
import { useDiaryZone } from '@/hooks/useClock';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

/** Returns a function that builds the fields shared by all entries that a form creates at `at`. */
export function useNewEntryFields() {
  const { device } = useServices();
  const zone = useDiaryZone();
  return (at: Date) => ({
    id: device.createUuid(),
    timezone: zone.timezone,
    localDate: getDiaryDate(at, zone),
    source: 'form' as const,
    isDraft: false,
  });
}

export function useAddGlass(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { clock } = useAccountSession();
  const buildEntryFields = useNewEntryFields();
  const { createWithUndo } = useWrites();
  return () => {
    const now = clock.getTime();
    const water = { ...buildEntryFields(now), at: now.toISOString(), glasses: 1 };
    return createWithUndo('water', water, t('quickAdd.glassAdded'));
  };
}
