import { useTranslation } from 'react-i18next';

import { ConsentSheet } from '@/components/privacy/ConsentSheet';
import { useAccount } from '@/hooks/useAccount';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import { openSheet } from '@/stores/overlays';

interface Requirement {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

/** Returns the unmet requirement that stops new reports, or null. */
export function useReportRequirement(): Requirement | null {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const hasFeature = useHasFeature('reports');
  const hasAiConsent = useAccount((account) => account.hasAiConsent);

  function buildRequirement(name: 'locked' | 'consent', onPress: () => void): Requirement {
    return {
      title: t(`reports.${name}.title`),
      message: t(`reports.${name}.message`),
      action: { label: t(`reports.${name}.action`), onPress },
    };
  }

  if (!hasFeature) return buildRequirement('locked', openPaywall);
  if (!hasAiConsent) return buildRequirement('consent', () => openSheet(<ConsentSheet />));
  return null;
}
