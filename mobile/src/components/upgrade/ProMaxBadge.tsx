import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';

const MIN_BADGE_WINDOW_WIDTH = 360;

/** Marks a control whose feature the user's tier lacks. */
export function ProMaxBadge() {
  const { t } = useTranslation();
  return <Badge icon="lock" area="profile" label={t('paywall.tiers.promax')} />;
}

/** The badge at the end of a row. Where it would truncate the row's title, only its lock shows. */
export function ProMaxAccessory() {
  const { t } = useTranslation();
  const hasRoomForBadge = useTextRelativeWidth() >= MIN_BADGE_WINDOW_WIDTH;
  if (hasRoomForBadge) return <ProMaxBadge />;
  return (
    <View role="img" aria-label={t('common.requiresProMax')}>
      <Icon name="lock" size="sm" tone="profile" />
    </View>
  );
}
