import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useQueuedWrites, useSyncFailure } from '@/hooks/useSyncStatus';
import { openSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { RejectedWritesSheet } from './RejectedWritesSheet';

/** One line under a screen's title, shown only while sync fails or after a rejected write. */
export function SyncNotice() {
  const { t } = useTranslation();
  const syncFailure = useSyncFailure();
  const writes = useQueuedWrites();
  const rejectedCount = writes.filter((write) => write.rejection).length;

  if (rejectedCount > 0) {
    return (
      <Row justify="center">
        <Chip
          icon="alert-circle-outline"
          area="danger"
          label={t('sync.rejected', { count: rejectedCount })}
          onPress={() => openSheet(<RejectedWritesSheet />)}
        />
      </Row>
    );
  }
  if (!syncFailure) return null;
  const isOffline = syncFailure.code === 'network_unavailable';
  return (
    <Row gap="xs" justify="center" role="status" style={styles.notice}>
      <Icon
        name={isOffline ? 'cloud-off-outline' : 'cloud-alert-outline'}
        size="xs"
        tone="textMuted"
      />
      <Text variant="caption" weight="medium" tone="textMuted" style={styles.text}>
        {joinDetails([
          t(isOffline ? 'sync.offline' : 'sync.unavailable'),
          writes.length > 0 && t('sync.pending', { count: writes.length }),
        ])}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  text: { flexShrink: 1 },
});
