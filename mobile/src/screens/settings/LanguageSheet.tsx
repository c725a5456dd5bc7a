import { useTranslation } from 'react-i18next';

import type { Locale } from '@/api/types';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';
import { LOCALES } from '@/i18n/defineMessages';
import { closeSheet } from '@/stores/overlays';

/** Each name is in its own language, so that it is readable whichever language is active. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  ko: '한국어',
  ja: '日本語',
};

export function LanguageSheet() {
  const { t } = useTranslation();
  const { updateAccount } = useWrites();
  const selectedLocale = useAccount((account) => account.locale);

  async function selectLocale(locale: Locale): Promise<void> {
    if (await updateAccount({ locale })) closeSheet();
  }

  return (
    <>
      <SheetTitle title={t('settings.language')} />
      <Section>
        <Column gap="xs" role="radiogroup" aria-label={t('settings.language')}>
          {LOCALES.map((locale) => {
            const isSelected = locale === selectedLocale;
            return (
              <Touchable
                key={locale}
                role="radio"
                aria-label={LANGUAGE_NAMES[locale]}
                aria-checked={isSelected}
                accessibilityLanguage={locale}
                onPress={() => selectLocale(locale)}
              >
                <Row justify="space-between">
                  <Text variant="heading" weight={isSelected ? 'semibold' : 'regular'}>
                    {LANGUAGE_NAMES[locale]}
                  </Text>
                  <CheckCircle isChecked={isSelected} area="profile" />
                </Row>
              </Touchable>
            );
          })}
        </Column>
      </Section>
    </>
  );
}
