import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { getTint, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { CardActions, type CardActionsProps } from './CardActions';
import { getCardState } from './cardState';
import { CardStatus, type CardStatusTexts } from './CardStatus';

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

export function RecordCard<C extends CardCollection>(props: RecordCardProps<C>) {
  const { card, collection, record, title } = props;
  const { colors } = useTheme();
  const { area, icon } = RECORD_APPEARANCES[collection];
  const state = getCardState(card, record);
  const isTinted = state === 'saved' || state === 'updated';
  return (
    <Card
      role="group"
      aria-label={title}
      area={isTinted ? area : undefined}
      style={[
        styles.card,
        (state === 'draft' || state === 'removed') && styles.unsaved,
        state === 'draft' && { borderStyle: 'dashed', borderColor: colors.warning },
      ]}
    >
      <ListRow
        area={area}
        icon={props.icon ?? icon}
        title={title}
        subtitle={props.subtitle}
        accessory={props.accessory}
      />
      {state !== 'removed' && props.children}
      <Row
        wrap
        style={[
          styles.footer,
          { borderTopColor: isTinted ? getTint(area, 'border') : colors.border },
        ]}
      >
        <CardStatus
          state={state}
          recordId={record.id}
          savedText={props.savedText}
          note={props.note}
          previousValue={props.previousValue}
        />
        <Row justify="flex-end" wrap style={styles.actions}>
          <CardActions
            state={state}
            tone={state === 'draft' ? 'warning' : area}
            card={card}
            collection={collection}
            record={record}
            onEdit={props.onEdit}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: 0,
    borderRadius: radius.bubble,
  },
  unsaved: { backgroundColor: 'transparent' },
  footer: { borderTopWidth: sizes.border },
  actions: { flexShrink: 1, marginLeft: 'auto', marginRight: -spacing.sm },
});
