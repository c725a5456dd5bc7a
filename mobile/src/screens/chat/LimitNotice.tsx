import { useTranslation } from 'react-i18next';

import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useOpenPaywall } from '@/hooks/useFeature';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';

export function LimitNotice() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const canUpgrade = useAccount((account) => account.entitlement.tier !== 'promax');
  const isSmallWindow = useIsSmallWindow();
  if (useRemainingAiUses() > 0) return null;
  return (
    <Notice
      icon="creation"
      area="coach"
      title={t('errors.ai_limit_reached')}
      message={isSmallWindow ? undefined : t('chat.limitHelp')}
    >
      <Button label={t('quickAdd.title')} variant="text" tone="coach" onPress={openQuickAdd} />
      {canUpgrade && <Button label={t('common.seePlans')} isCompact onPress={openPaywall} />}
    </Notice>
  );
}
