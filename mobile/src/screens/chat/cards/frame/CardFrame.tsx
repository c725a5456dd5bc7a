import { use, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { CardModeContext } from './CardModeContext';
import { CompactCard, type CardSummary } from './CompactCard';

export interface CardFrameProps {
  area: Area;
  /** The accessible name, and the title of the compact form. */
  title: string;
  /** The content of the compact form. A card without it never collapses. */
  summary?: CardSummary;
  variant?: 'tinted' | 'plain' | 'draft' | 'removed';
  /** The start of the footer. A string is shown as a caption. */
  status?: ReactNode;
  /** The buttons at the end of the footer. */
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of every card in the conversation. `CardModeContext` selects its form. */
export function CardFrame({ area, title, summary, variant = 'tinted', ...props }: CardFrameProps) {
  const { colors } = useTheme();
  const mode = use(CardModeContext);
  const [isExpanded, setIsExpanded] = useState(false);
  if (mode === 'compact' && summary && !isExpanded) {
    return (
      <CompactCard {...summary} area={area} title={title} onPress={() => setIsExpanded(true)} />
    );
  }

  const actions = mode !== 'provisional' && props.actions;
  const hasFooter = Boolean(props.status || actions);
  const borderTopColor = variant === 'tinted' ? getTint(area, 'border') : colors.border;
  const variantStyles = {
    tinted: { boxShadow: `0 3px 10px ${getTint(area, 'soft')}` },
    plain: null,
    draft: [styles.unsaved, styles.draft, { borderColor: colors.warning }],
    removed: styles.unsaved,
  };
  return (
    <Card
      role="group"
      aria-label={title}
      area={variant === 'tinted' ? area : undefined}
      style={[styles.card, hasFooter && styles.cardWithFooter, variantStyles[variant]]}
    >
      {props.children}
      {hasFooter && (
        <Row wrap style={[styles.footer, { borderTopColor }]}>
          {typeof props.status === 'string' ? (
            <Text variant="caption" tone="textMuted" style={styles.status}>
              {props.status}
            </Text>
          ) : (
            props.status
          )}
          <Row justify="flex-end" wrap style={styles.actions}>
            {actions}
          </Row>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.bubble,
  },
  cardWithFooter: { paddingBottom: 0 },
  unsaved: { backgroundColor: 'transparent' },
  draft: { borderStyle: 'dashed' },
  footer: { minHeight: sizes.touchTarget, alignContent: 'center', borderTopWidth: sizes.border },
  // A caption that does not fit beside the actions gets the full width, above them.
  status: { flexShrink: 1, paddingVertical: spacing.sm },
  actions: { flexShrink: 1, marginLeft: 'auto', marginRight: -spacing.sm },
});
