import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

const DOCUMENT_ROWS = [
  { document: 'sources', icon: 'book-open-variant' },
  { document: 'privacy', icon: 'shield-check-outline' },
  { document: 'terms', icon: 'file-document-outline' },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.about')}>
      {DOCUMENT_ROWS.map(({ document, icon }) => (
        <ListRow
          key={document}
          icon={icon}
          area="profile"
          title={t(`${document}.title`)}
          onPress={() => navigation.navigate('Legal', { document })}
        />
      ))}
    </Section>
  );
}
