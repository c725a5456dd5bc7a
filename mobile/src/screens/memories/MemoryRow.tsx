import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecordOf } from '@/api/types';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getLocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';
import { askConfirmation } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

export function MemoryRow({ memory }: { memory: RecordOf<'memories'> }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { deleteRecord } = useWrites();
  const today = useToday();
  const timezone = useAccount((account) => account.timezone);

  /** The server erases the text, so there is a question beforehand and no Undo. */
  async function deleteMemory() {
    const isConfirmed = await askConfirmation({
      title: t('memories.confirmTitle'),
      message: memory.fact,
      confirmLabel: t('memories.forget'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteRecord('memories', memory);
  }

  return (
    <Row gap="md" style={styles.row}>
      <IconBadge icon="format-quote-open" area="coach" />
      <Column grow>
        <Text weight="medium">{memory.fact}</Text>
        <Text variant="caption" tone="textMuted">
          {formatRelativeDate(getLocalDate(memory.createdAt, timezone), today)}
        </Text>
      </Column>
      <IconButton
        icon="trash-can-outline"
        label={t('memories.deleteFact', { fact: memory.fact })}
        variant="plain"
        tone="textMuted"
        onPress={deleteMemory}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, marginRight: -spacing.sm },
});
