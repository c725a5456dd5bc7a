import { useTranslation } from 'react-i18next';

import { ConsentSheet } from '@/components/privacy/ConsentSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';
import { openSheet } from '@/stores/overlays';

/** Granting consent shows its terms first; withdrawing it takes one tap. */
export function AiConsentRow() {
  const { t } = useTranslation();
  const { setAiConsent } = useWrites();
  const hasConsent = useAccount((account) => account.hasAiConsent);
  return (
    <SwitchRow
      icon="creation"
      area="coach"
      title={t('settings.ai.title')}
      subtitle={t(hasConsent ? 'settings.ai.on' : 'settings.ai.off')}
      value={hasConsent}
      onChange={(isOn) => (isOn ? openSheet(<ConsentSheet />) : setAiConsent(false))}
    />
  );
}
