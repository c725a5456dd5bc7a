import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Text } from '@/components/ui/Text';
import { useAccountSession } from '@/hooks/useAuth';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';

import { ConsentTerms } from './ConsentTerms';

export function ConsentSheet({ onAgree }: { onAgree?(): void }) {
  const { t } = useTranslation();
  const { setAiConsent, reportOutcome } = useWrites();
  const { outbox } = useAccountSession();

  async function grantConsent(): Promise<void> {
    closeSheet();
    if (!(await setAiConsent(true))) return;
    await reportOutcome(outbox.retryMessagesAwaitingConsent());
    onAgree?.();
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
