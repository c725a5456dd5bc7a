import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useAccountSession } from '@/hooks/useAuth';
import { useHasSynced, useSyncFailure } from '@/hooks/useSyncStatus';
import { sizes } from '@/theme/tokens';

export function NoMemories() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replica } = useAccountSession();
  const hasSynced = useHasSynced();
  const syncFailure = useSyncFailure();
  const openChat = () => navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });

  if (!hasSynced && syncFailure) {
    return <ErrorState failure={syncFailure} onRetry={replica.synchronize} />;
  }
  if (!hasSynced) return <Skeleton height={sizes.control * 3} />;
  return (
    <Column grow justify="center">
      <EmptyState
        icon="head-heart-outline"
        area="coach"
        title={t('memories.emptyTitle')}
        message={t('memories.emptyMessage')}
        action={{ label: t('memories.openChat'), onPress: openChat }}
      />
    </Column>
  );
}
