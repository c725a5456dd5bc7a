import { useTranslation } from 'react-i18next';

import { SyncNotice } from '@/components/sync/SyncNotice';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/useRecords';

import { MemoryRow } from './MemoryRow';
import { NoMemories } from './NoMemories';

export function MemoriesScreen() {
  const { t } = useTranslation();
  const memories = [...useRecords('memories')].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  return (
    <StackScreen area="coach" title={t('memories.title')}>
      <SyncNotice />
      {memories.length === 0 ? (
        <NoMemories />
      ) : (
        <>
          <Text tone="textMuted">{t('memories.introduction')}</Text>
          <Section>
            {memories.map((memory) => (
              <MemoryRow key={memory.id} memory={memory} />
            ))}
          </Section>
        </>
      )}
    </StackScreen>
  );
}
