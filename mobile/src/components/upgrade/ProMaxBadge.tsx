import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';

/** Marks a control whose feature the user's tier lacks. */
export function ProMaxBadge() {
  const { t } = useTranslation();
  return <Badge icon="lock" area="profile" label={t('paywall.tiers.promax')} />;
}
