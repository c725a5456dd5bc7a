import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { parseHelpline } from '@/domain/chat/helpline';
import { showToast } from '@/stores/overlays';

export function HelplineButton({ crisisReply }: { crisisReply: string }) {
  const { t } = useTranslation();
  const { kind, address, url } = parseHelpline(crisisReply);

  function openHelpline(): void {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('chat.helpline.failed', { address }) }),
    );
  }

  return (
    <Button
      icon={kind === 'phone' ? 'phone' : 'open-in-new'}
      label={t(`chat.helpline.${kind}`, { address })}
      tone="goal"
      onPress={openHelpline}
    />
  );
}
