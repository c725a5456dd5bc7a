import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import type { RecordCardData } from '@/domain/chat/cards';
import { useOpenPaywall } from '@/hooks/useFeature';
import { useRecord } from '@/hooks/useRecords';

import { CardFrame } from './frame/CardFrame';
import { useRejectionReason } from './useRejectionReason';

/** An entry or a change that the server rejected, with the reason. */
export function RejectedCard({ card, failure }: { card: RecordCardData; failure: Failure }) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const reason = useRejectionReason(failure);
  const isStillStored = useRecord(card.collection, card.recordId ?? '')?.deletedAt === null;
  const isLocked = failure.code === 'tier_required';
  const area = isLocked ? 'profile' : 'weight';
  const icon = isLocked ? 'lock-outline' : 'alert-circle-outline';
  const type = t(`entries.types.${card.collection}`);
  const title = t(card.recordId ? 'cards.notChanged' : 'entries.notSaved', { type });
  return (
    <CardFrame
      area={area}
      title={title}
      summary={{ icon }}
      status={isStillStored && t('cards.stillStored')}
      actions={
        isLocked && (
          <Button label={t('common.seePlans')} tone={area} isCompact onPress={openPaywall} />
        )
      }
    >
      <ListRow icon={icon} area={area} title={title} subtitle={reason} />
    </CardFrame>
  );
}
