import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

/** Returns a function that builds the fields shared by all entries that a form creates at `at`. */
export function useNewEntryFields() {
  const { device } = useServices();
  const timezone = useAccount((account) => account.timezone);
  return (at: Date) => ({
    id: device.createUuid(),
    timezone,
    localDate: getLocalDate(at, timezone),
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
