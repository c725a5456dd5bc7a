import { useTranslation } from 'react-i18next';

import { ConsentTerms } from '@/components/privacy/ConsentTerms';
import { Button } from '@/components/ui/Button';
import { useWrites } from '@/hooks/useWrites';

import { useOnboardingFlow } from './onboardingFlow';
import { PageLayout } from './PageLayout';

export function ConsentPage() {
  const { t } = useTranslation();
  const { showNextPage } = useOnboardingFlow();
  const { setAiConsent } = useWrites();

  async function answerConsent(isGranted: boolean): Promise<void> {
    if (await setAiConsent(isGranted)) showNextPage();
  }

  return (
    <PageLayout
      title={t('consent.title')}
      message={t('consent.introduction')}
      footer={
        <>
          <Button label={t('consent.agree')} onPress={() => answerConsent(true)} />
          <Button
            label={t('onboarding.declineConsent')}
            variant="text"
            tone="text"
            onPress={() => answerConsent(false)}
          />
        </>
      }
    >
      <ConsentTerms />
    </PageLayout>
  );
}
