import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { CATEGORY_ICONS } from '@/components/memories/categoryIcons';
import { Button } from '@/components/ui/Button';
import { fitsPinnedLimit, getCategory, isPinned, type Memory } from '@/domain/chat/memories';
import { joinDetails } from '@/domain/text';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

import { ActionCard } from './ActionCard';

type Card = Schemas['MemoryCard'];

export function MemoryCard({ card }: { card: Card }) {
  const { t } = useTranslation();
  const storeFact = useStoreFact();
  const memory = useRecord('memories', card.memoryId);
  const removedMemory = useRecord('memories', card.removed?.id ?? card.memoryId);

  if (memory?.deletedAt === null) return <StoredFactCard card={card} memory={memory} />;
  if (card.rejected && !memory)
    return <RejectedFactCard id={card.memoryId} fields={card.rejected} />;
  // After Undo of a replacement, the earlier fact is stored again.
  if (removedMemory?.deletedAt === null) return <StoredFactCard memory={removedMemory} />;

  const forgotten = card.outcome === 'forgotten' ? card.removed : null;
  return (
    <ActionCard
      area="coach"
      icon="eraser"
      variant="removed"
      title={forgotten?.fact ?? t('memories.forgotten')}
      subtitle={t(forgotten ? 'memories.forgotten' : 'memories.title')}
      action={
        forgotten && (
          <Button
            variant="text"
            tone="coach"
            label={t('common.undo')}
            onPress={() => storeFact(forgotten)}
          />
        )
      }
    />
  );
}

/** `card` is absent if `memory` is not the fact that the card stored. */
function StoredFactCard({ card, memory }: { card?: Card; memory: Memory }) {
  const { t } = useTranslation();
  const { deleteRecord } = useWrites();
  const storeFact = useStoreFact();
  const category = getCategory(memory);
  const isNew = card?.outcome === 'stored' || card?.outcome === 'full';
  const replaced = card?.outcome === 'forgotten' ? null : card?.removed;

  async function undoChange(): Promise<void> {
    if (isNew && !(await deleteRecord('memories', memory))) return;
    if (replaced) await storeFact(replaced);
  }

  return (
    <ActionCard
      area="coach"
      icon={CATEGORY_ICONS[category]}
      variant={isNew ? 'tinted' : 'plain'}
      title={memory.fact}
      previousText={replaced?.fact}
      subtitle={joinDetails([
        t(card?.outcome === 'refreshed' ? 'memories.alreadyRemembered' : 'memories.remembered'),
        isPinned(memory) && t(`memories.categories.${category}`),
      ])}
      action={
        (isNew || replaced) && (
          <Button variant="text" tone="coach" label={t('common.undo')} onPress={undoChange} />
        )
      }
    />
  );
}

/** Offers to store the fact once the user has made room for it. */
function RejectedFactCard({ id, fields }: { id: string; fields: Schemas['MemoryFields'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const storeFact = useStoreFact();
  const memories = useRecords('memories');
  const hasRoom = fitsPinnedLimit(memories, [...memories, fields]);
  const button = hasRoom
    ? { label: t('common.save'), onPress: () => storeFact({ id, ...fields }) }
    : { label: t('memories.manage'), onPress: () => navigation.navigate('Memories') };
  return (
    <ActionCard
      area="coach"
      icon={CATEGORY_ICONS[fields.category]}
      variant="draft"
      title={fields.fact}
      subtitle={t('chatActions.notSaved')}
      status={hasRoom ? undefined : t('errors.memory_full')}
      actions={<Button variant="text" tone="coach" {...button} />}
    />
  );
}

function useStoreFact() {
  const { saveRecord } = useWrites();
  const { clock } = useServices();
  return (fields: Schemas['RemovedMemory']) =>
    saveRecord('memories', {
      ...fields,
      createdAt: clock.getTime().toISOString(),
      sourceMessageId: null,
    });
}
