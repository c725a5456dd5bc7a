import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { useFormat } from '@/hooks/useFormat';

import { EmptyState } from './EmptyState';

export function ErrorState({ failure, onRetry }: { failure: Failure; onRetry(): void }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  return (
    <EmptyState
      icon={failure.code === 'network_unavailable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      area="coach"
      title={t('common.loadFailed')}
      message={formatFailure(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
