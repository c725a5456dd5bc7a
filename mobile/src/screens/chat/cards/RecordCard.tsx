import type { ReactNode } from 'react';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

import { CardActions, type CardActionsProps } from './CardActions';
import { getCardState } from './cardState';
import { CardStatus, type CardStatusTexts } from './CardStatus';
import { CardFrame } from './frame/CardFrame';

type CardCollection = keyof typeof RECORD_APPEARANCES;

interface RecordCardProps<C extends CardCollection> extends CardActionsProps<C>, CardStatusTexts {
  title: string;
  subtitle: string;
  /** Replaces the icon of `collection`. */
  icon?: IconName;
  accessory?: ReactNode;
  /** Details between the title row and the footer. */
  children?: ReactNode;
}

const FRAME_VARIANTS = {
  saved: 'tinted',
  updated: 'tinted',
  draft: 'draft',
  deleteRequested: 'plain',
  removed: 'removed',
} as const;

export function RecordCard<C extends CardCollection>(props: RecordCardProps<C>) {
  const { card, collection, record, title } = props;
  const { area, icon } = RECORD_APPEARANCES[collection];
  const state = getCardState(card, record);
  return (
    <CardFrame
      area={area}
      title={title}
      variant={FRAME_VARIANTS[state]}
      status={
        <CardStatus
          state={state}
          recordId={record.id}
          savedText={props.savedText}
          note={props.note}
          previousValue={props.previousValue}
        />
      }
      actions={
        <CardActions
          state={state}
          tone={state === 'draft' ? 'warning' : area}
          card={card}
          collection={collection}
          record={record}
          onEdit={props.onEdit}
        />
      }
    >
      <ListRow
        area={area}
        icon={props.icon ?? icon}
        title={title}
        subtitle={props.subtitle}
        accessory={props.accessory}
      />
      {state !== 'removed' && props.children}
    </CardFrame>
  );
}
