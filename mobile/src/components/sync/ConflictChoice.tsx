import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccountSession } from '@/hooks/useAuth';
import type { QueueItem } from '@/sync/persistedQueue';
import type { Write } from '@/sync/writes/writes';

interface ConflictChoiceProps {
  item: QueueItem<Write>;
  title: string;
  message: string;
  repeatLabel: string;
  onRepeat(): void;
}

/** Offers to discard the rejected write of `item`, or to repeat it. */
export function ConflictChoice({
  item,
  title,
  message,
  repeatLabel,
  onRepeat,
}: ConflictChoiceProps) {
  const { t } = useTranslation();
  const { replica } = useAccountSession();
  return (
    <Notice icon="cellphone-link" area="goal" title={title} message={message}>
      <Button
        label={t('sync.conflict.keepOther')}
        variant="text"
        tone="goal"
        onPress={() => replica.writeQueue.removeItem(item)}
      />
      <Button label={repeatLabel} tone="goal" isCompact onPress={onRepeat} />
    </Notice>
  );
}
