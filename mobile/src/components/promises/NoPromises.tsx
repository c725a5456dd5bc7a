import { useTranslation } from 'react-i18next';

import { useAccountSession } from '@/hooks/useAuth';
import { useHasSynced, useSyncFailure } from '@/hooks/useSyncStatus';
import { sizes } from '@/theme/tokens';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';
import { ErrorState } from '../ErrorState';
import { Skeleton } from '../Skeleton';
import { openPromiseForm } from './openPromiseForm';

/** What replaces the list while the device has no promise: loading, failed, or first use. */
export function NoPromises() {
  const { t } = useTranslation();
  const { replica } = useAccountSession();
  const hasSynced = useHasSynced();
  const syncFailure = useSyncFailure();

  if (!hasSynced && syncFailure) {
    return <ErrorState failure={syncFailure} onRetry={replica.synchronize} />;
  }
  if (!hasSynced) return <Skeleton height={sizes.ring.lg} />;
  return (
    <Card>
      <EmptyState
        {...RECORD_APPEARANCES.promises}
        title={t('promises.empty.title')}
        message={t('promises.empty.message')}
        action={{ label: t('promises.new'), onPress: openPromiseForm }}
      />
    </Card>
  );
}
