import { useTranslation } from 'react-i18next';

import { Section } from '@/components/Section';

import { AiConsentRow } from '../AiConsentRow';

export function PrivacySection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.privacy')}>
      <AiConsentRow />
    </Section>
  );
}
