import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { openSheet } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

import { LanguageSheet, ThemeSheet } from '../preferenceSheets';
import { UnitsSheet } from '../UnitsSheet';

export function PreferencesSection() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const colorScheme = useStore(preferences, (state) => state.colorScheme);
  const { locale, units } = useAccount((account) => account);
  return (
    <Section title={t('settings.sections.preferences')}>
      <ListRow
        icon="ruler"
        area="weight"
        title={t('profile.fields.units')}
        subtitle={t(`profile.units.${units}`)}
        onPress={() => openSheet(<UnitsSheet />)}
      />
      <ListRow
        icon="translate"
        area="goal"
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[locale]}
        onPress={() => openSheet(<LanguageSheet />)}
      />
      <ListRow
        icon="theme-light-dark"
        area="sleep"
        title={t('settings.theme.title')}
        subtitle={t(`settings.theme.${colorScheme}`)}
        onPress={() => openSheet(<ThemeSheet />)}
      />
    </Section>
  );
}
