import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Area } from '@/theme/palettes';

import type { PurchaseIssue } from './usePurchase';

const APPEARANCES: Record<PurchaseIssue, { icon: IconName; area: Area }> = {
  pending: { icon: 'clock-outline', area: 'water' },
  undelivered: { icon: 'cloud-sync-outline', area: 'water' },
  scheduled: { icon: 'calendar-check-outline', area: 'goal' },
  cancelled: { icon: 'information-outline', area: 'profile' },
  refused: { icon: 'credit-card-off-outline', area: 'coach' },
  storeUnavailable: { icon: 'cloud-off-outline', area: 'coach' },
  invalid: { icon: 'alert-circle-outline', area: 'coach' },
  foreign: { icon: 'account-alert-outline', area: 'coach' },
};

export function PurchaseNotice({ issue }: { issue: PurchaseIssue }) {
  const { t } = useTranslation();
  return (
    <Notice
      {...APPEARANCES[issue]}
      title={t(`purchaseIssues.${issue}.title`)}
      message={t(`purchaseIssues.${issue}.message`)}
    />
  );
}
