import { useTranslation } from 'react-i18next';

import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';

import { Button } from './Button';
import { ConsentTerms } from './ConsentTerms';
import { SheetFooter } from './overlays/SheetFooter';
import { SheetTitle } from './overlays/SheetTitle';
import { Text } from './Text';

export function ConsentSheet({ onAgree }: { onAgree?(): void }) {
  const { t } = useTranslation();
  const { setAiConsent } = useWrites();

  async function grantConsent(): Promise<void> {
    closeSheet();
    if (await setAiConsent(true)) onAgree?.();
  }

  return (
    <>
      <SheetTitle title={t('consent.title')} />
      <Text tone="textMuted">{t('consent.introduction')}</Text>
      <ConsentTerms />
      <SheetFooter>
        <Button label={t('consent.agree')} onPress={grantConsent} />
        <Button label={t('common.notNow')} variant="text" tone="text" onPress={closeSheet} />
      </SheetFooter>
    </>
  );
}
