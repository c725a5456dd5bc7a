import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

import { LEGAL_DOCUMENTS, type LegalDocumentName } from './documents';
import { LegalSectionCard } from './LegalSectionCard';

const DATE_WITH_YEAR: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'long',
  day: 'numeric',
};

export function LegalScreen({ route }: StaticScreenProps<{ document: LegalDocumentName }>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const documentName = route.params.document;
  const { sections, effectiveDate } = LEGAL_DOCUMENTS[documentName];
  return (
    <StackScreen area="profile">
      <ScreenIntroduction
        title={t(`${documentName}.title`)}
        message={t(`${documentName}.summary`)}
      />
      {documentName === 'sources' && (
        <Notice
          icon="stethoscope"
          area="water"
          title={t('legal.doctorTitle')}
          message={t('legal.doctorMessage')}
        />
      )}
      {sections.map((section) => (
        <LegalSectionCard key={section.textKey} {...section} />
      ))}
      {effectiveDate !== undefined && (
        <Text variant="caption" tone="textMuted" align="center">
          {t('legal.effectiveDate', { date: formatDate(effectiveDate, DATE_WITH_YEAR) })}
        </Text>
      )}
    </StackScreen>
  );
}
