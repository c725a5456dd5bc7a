import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RECORD_APPEARANCES, type FormCollection } from '@/components/entries/recordAppearances';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { isUpdatedLater } from '@/domain/chat/cards';
import { getCardState, revertChange, type CardState } from '@/domain/chat/cardState';
import { isCollectionTracked } from '@/domain/profile/tracking';
import { isRestorable } from '@/domain/records';
import { useAccountSession } from '@/hooks/useAuth';
import { useTracking } from '@/hooks/useTracking';
import type { Area } from '@/theme/palettes';

import { CardActions, type CardActionsProps } from './CardActions';
import { CardOriginContext } from './CardOriginContext';
import { CardStatus, type CardStatusTexts } from './CardStatus';
import { FieldChanges } from './FieldChanges';
import { CardFrame, type CardFrameProps } from './frame/CardFrame';
import type { CardSummary } from './frame/CompactCard';

interface RecordCardProps<C extends FormCollection> extends CardActionsProps<C>, CardStatusTexts {
  title: string;
  /** Replaces `title` in the full form. */
  heading?: string;
  subtitle: string;
  /** Replaces `title` in the compact form. */
  compactHeading?: string;
  compactValue: string;
  /** Replaces the icon of `collection`. */
  icon?: IconName;
  /** Replaces the area of `collection`. */
  area?: Area;
  accessory?: ReactNode;
  /** Details between the title row and the footer. */
  children?: ReactNode;
}

const FRAME_VARIANTS: Record<CardState, CardFrameProps['variant']> = {
  saved: 'tinted',
  updated: 'tinted',
  settled: 'plain',
  draft: 'draft',
  deleteRequested: 'plain',
  removed: 'removed',
};

export function RecordCard<C extends FormCollection>(props: RecordCardProps<C>) {
  const { card, collection, record, title } = props;
  const { t } = useTranslation();
  const { clock } = useAccountSession();
  const isUpdatedBelow = useIsUpdatedBelow(record.id);
  const isTracked = isCollectionTracked(useTracking(), collection);
  const area = props.area ?? RECORD_APPEARANCES[collection].area;
  const icon = props.icon ?? RECORD_APPEARANCES[collection].icon;
  const state = getCardState(card, record);
  const note = isTracked ? props.note : t('tracking.hiddenElsewhere');

  if (!isRestorable(record, clock.getTime())) {
    // The server has erased the record's content.
    const type = t(`entries.types.${collection}`);
    return (
      <CardFrame area={area} title={type} variant="removed">
        <ListRow area={area} icon={icon} title={type} subtitle={t('entries.removed')} />
      </CardFrame>
    );
  }

  /** A card that waits for an answer has no compact form. */
  function getSummary(): CardSummary | undefined {
    if (state === 'removed') return { icon, value: t('entries.removed') };
    if (isUpdatedBelow) return { icon, value: t('cards.updatedBelow'), valueIcon: 'arrow-down' };
    if (state === 'draft' || state === 'deleteRequested') return undefined;
    if (!isTracked) return { icon, value: t('tracking.hidden') };
    return { icon, heading: props.compactHeading, value: props.compactValue };
  }

  return (
    <CardFrame
      area={area}
      title={title}
      summary={getSummary()}
      variant={FRAME_VARIANTS[state]}
      status={<CardStatus {...props} note={note} state={state} />}
      actions={<CardActions {...props} state={state} tone={state === 'draft' ? 'warning' : area} />}
    >
      <ListRow
        area={area}
        icon={icon}
        title={state === 'removed' ? title : (props.heading ?? title)}
        subtitle={props.subtitle}
        accessory={props.accessory}
      />
      {state !== 'removed' && (
        <>
          {props.children}
          <FieldChanges
            collection={collection}
            previous={revertChange(card, record)}
            record={record}
          />
        </>
      )}
    </CardFrame>
  );
}

function useIsUpdatedBelow(recordId: string): boolean {
  const origin = use(CardOriginContext);
  const messages = useStore(useAccountSession().replica.store, (state) => state.records.messages);
  return origin !== null && isUpdatedLater(recordId, origin.message, Object.values(messages));
}
