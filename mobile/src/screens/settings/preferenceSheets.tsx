import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';
import { LOCALES } from '@/i18n/defineMessages';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import { closeSheet } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

import { OptionSheet } from './OptionSheet';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function LanguageSheet() {
  const { t } = useTranslation();
  const { updateAccount } = useWrites();
  return (
    <OptionSheet
      title={t('settings.language')}
      options={LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value], language: value }))}
      value={useAccount((account) => account.locale)}
      onSelect={async (locale) => {
        if (await updateAccount({ locale })) closeSheet();
      }}
    />
  );
}

export function ThemeSheet() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  return (
    <OptionSheet
      title={t('settings.theme.title')}
      options={COLOR_SCHEMES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      value={useStore(preferences, (state) => state.colorScheme)}
      onSelect={(colorScheme) => {
        preferences.setState({ colorScheme });
        closeSheet();
      }}
    />
  );
}
