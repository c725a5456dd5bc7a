import { useTranslation } from 'react-i18next';

import { openMemoryForm } from '@/components/memories/MemoryForm';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { isPinned, type Memory } from '@/domain/chat/memories';
import { useRecords } from '@/hooks/useRecords';

import { MemoryRow } from './MemoryRow';
import { NoMemories } from './NoMemories';

export function MemoriesScreen() {
  const { t } = useTranslation();
  const memories = [...useRecords('memories')].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return (
    <StackScreen
      area="coach"
      title={t('memories.title')}
      footer={<Button icon="plus" label={t('memories.add')} onPress={() => openMemoryForm()} />}
    >
      <SyncNotice />
      {memories.length === 0 ? (
        <NoMemories />
      ) : (
        <Text tone="textMuted">{t('memories.introduction')}</Text>
      )}
      <MemorySection title={t('memories.pinnedTitle')} memories={memories.filter(isPinned)} />
      <MemorySection
        title={t('memories.otherTitle')}
        memories={memories.filter((memory) => !isPinned(memory))}
      />
    </StackScreen>
  );
}

function MemorySection({ title, memories }: { title: string; memories: Memory[] }) {
  if (memories.length === 0) return null;
  return (
    <Section title={title}>
      {memories.map((memory) => (
        <MemoryRow key={memory.id} memory={memory} />
      ))}
    </Section>
  );
}
