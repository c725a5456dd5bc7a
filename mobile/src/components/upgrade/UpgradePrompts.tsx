import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useOpenPaywall } from '@/hooks/useFeature';
import type { Area } from '@/theme/palettes';

interface UpgradePromptProps {
  area: Area;
  title: string;
  message: string;
}

/** Replaces content that the user's tier lacks. */
export function UpgradeState(props: UpgradePromptProps) {
  return <EmptyState {...props} icon="lock-outline" action={useUpgradeAction()} />;
}

/** Accompanies content that the user's tier has only in part. */
export function UpgradeNotice(props: UpgradePromptProps) {
  const action = useUpgradeAction();
  return (
    <Notice {...props} icon="lock-outline">
      <Button {...action} tone={props.area} isCompact />
    </Notice>
  );
}

/** Accompanies records of which the tier's history window excludes some. */
export function LockedHistoryNotice({ area, title }: { area: Area; title?: string }) {
  const { t } = useTranslation();
  return (
    <UpgradeNotice
      area={area}
      title={title ?? t('stats.lockedTitle')}
      message={t('stats.lockedMessage')}
    />
  );
}

function useUpgradeAction() {
  const { t } = useTranslation();
  return { label: t('common.seePlans'), onPress: useOpenPaywall() };
}
