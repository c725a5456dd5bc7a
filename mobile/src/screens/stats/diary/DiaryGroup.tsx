import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { DividedList } from '@/components/ui/DividedList';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme/tokens';

interface DiaryGroupProps {
  title: string;
  /** Follows the title, such as a subtotal. */
  detail?: ReactNode;
  addLabel: string;
  onAdd(): void;
  /** Omitted if the group has nothing to copy. */
  onCopy?(): void;
  rows: ReactElement[];
}

export function DiaryGroup({ title, rows, onCopy, ...props }: DiaryGroupProps) {
  const { t } = useTranslation();
  return (
    <Column role="group" aria-label={title}>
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
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  titleRow: { columnGap: spacing.sm },
  copyButton: { alignItems: 'center' },
});
