import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';

export function BestBadge() {
  const { t } = useTranslation();
  return <Badge icon="trophy" area="weight" label={t('strength.best')} />;
}
