import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Row } from '@/components/Stack';
import { getTint, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface RecordCardFrameProps extends Omit<ListRowProps, 'onPress'> {
  state: 'saved' | 'draft' | 'removed';
  status: ReactNode;
  /** Compact buttons. */
  children: ReactNode;
}

export function RecordCardFrame({ state, status, children, ...row }: RecordCardFrameProps) {
  const { colors } = useTheme();
  const isSaved = state === 'saved';
  const draftStyle = { borderStyle: 'dashed', borderColor: colors.area[row.area] } as const;
  const borderTopColor = isSaved ? getTint(row.area, 'border') : colors.border;
  return (
    <Card
      role="group"
      aria-label={row.title}
      area={isSaved ? row.area : undefined}
      style={[styles.card, !isSaved && styles.unsaved, state === 'draft' && draftStyle]}
    >
      <ListRow {...row} />
      <Row wrap style={[styles.footer, { borderTopColor }]}>
        {status}
        <Row style={styles.actions}>{children}</Row>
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
  actions: { marginLeft: 'auto', marginRight: -spacing.sm },
});
