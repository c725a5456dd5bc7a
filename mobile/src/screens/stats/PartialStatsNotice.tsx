import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

/** Says that only the device's own records are shown, because the server's metrics did not load. */
export function PartialStatsNotice({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="cloud-off-outline"
      area="coach"
      title={t('stats.partialTitle')}
      message={t('stats.partialMessage')}
      link={{ label: t('stats.reload'), onPress: onRetry }}
    />
  );
}
