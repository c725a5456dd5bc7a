import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CATEGORY_ICONS } from '@/components/memories/categoryIcons';
import { openMemoryForm } from '@/components/memories/MemoryForm';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getCategory, isPinned, type Memory } from '@/domain/chat/memories';
import { getLocalDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';
import { askConfirmation } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

export function MemoryRow({ memory }: { memory: Memory }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { deleteRecord } = useWrites();
  const today = useCalendarDate();
  const timezone = useAccount((account) => account.timezone);
  const category = getCategory(memory);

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
    <Row style={styles.row}>
      <Touchable
        aria-label={t('memories.editFact', { fact: memory.fact })}
        onPress={() => openMemoryForm(memory)}
        style={styles.target}
      >
        <Row gap="md">
          <IconBadge icon={CATEGORY_ICONS[category]} area="coach" />
          <Column grow>
            <Text weight="medium">{memory.fact}</Text>
            <Text variant="caption" tone="textMuted">
              {joinDetails([
                isPinned(memory) && t(`memories.categories.${category}`),
                formatRelativeDate(getLocalDate(memory.createdAt, timezone), today),
              ])}
            </Text>
          </Column>
        </Row>
      </Touchable>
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
  target: { flex: 1 },
});
