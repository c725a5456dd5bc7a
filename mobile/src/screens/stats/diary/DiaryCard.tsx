import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme/tokens';

interface DiaryCardProps {
  title: string;
  /** Follows the title, such as a subtotal. */
  detail?: ReactNode;
  addLabel: string;
  onAdd(): void;
  /** Omitted if the card has nothing to copy. */
  onCopy?(): void;
  rows: ReactElement[];
  emptyMessage?: string;
}

export function DiaryCard({ title, rows, onCopy, ...props }: DiaryCardProps) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <Row style={styles.header}>
        <Row grow wrap justify="space-between" style={styles.titleRow}>
          <Text weight="semibold" role="heading">
            {title}
          </Text>
          {props.detail}
        </Row>
        {onCopy && (
          <Touchable
            aria-label={t('diary.copyLabel', { name: title })}
            onPress={onCopy}
            style={styles.copyButton}
          >
            <Icon name="content-copy" size="sm" tone="textMuted" />
          </Touchable>
        )}
        <AddButton label={props.addLabel} onPress={props.onAdd} />
      </Row>
      {rows.length > 0 && (
        <DividedList
          hasLeadingDivider
          role="list"
          aria-label={joinDetails([t('stats.entries'), title])}
        >
          {rows}
        </DividedList>
      )}
      {rows.length === 0 && props.emptyMessage !== undefined && (
        <Text variant="caption" tone="textMuted" style={styles.emptyMessage}>
          {props.emptyMessage}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xxs },
  header: { paddingVertical: spacing.xs },
  titleRow: { columnGap: spacing.sm },
  copyButton: { alignItems: 'center' },
  emptyMessage: { paddingBottom: spacing.md },
});
