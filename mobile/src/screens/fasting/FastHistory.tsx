import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openPastFastForm } from '@/components/fasting/openFastForm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { shiftDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useHasSynced } from '@/hooks/useSyncStatus';
import { sizes, spacing } from '@/theme/tokens';

import { FastRow } from './FastRow';
import { useFastHistory } from './useFastHistory';

export function FastHistory() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const yesterday = shiftDate(useToday(), -1);
  const addPastFast = () => openPastFastForm(yesterday);
  const hasSynced = useHasSynced();
  const { fasts, mayHaveOlder, isLoading, failure, showOlder } = useFastHistory();
  if (!hasSynced && fasts.length === 0) return <Skeleton height={sizes.ring.lg} />;
  if (fasts.length === 0 && !mayHaveOlder && !failure) {
    return (
      <Button
        icon="plus"
        label={t('fasting.actions.add')}
        variant="text"
        tone="fasting"
        onPress={addPastFast}
      />
    );
  }
  return (
    <Section>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('fasting.history.title')}
        </Text>
        <IconButton
          icon="plus"
          label={t('fasting.actions.add')}
          variant="plain"
          tone="fasting"
          onPress={addPastFast}
        />
      </Row>
      {fasts.map((fast) => (
        <FastRow key={fast.id} fast={fast} />
      ))}
      {failure && (
        <Text variant="caption" tone="danger" align="center" role="alert">
          {formatFailure(failure)}
        </Text>
      )}
      {mayHaveOlder ? (
        <Button
          label={t(failure ? 'common.retry' : 'fasting.history.showOlder')}
          variant="text"
          tone="fasting"
          isLoading={isLoading}
          onPress={showOlder}
        />
      ) : (
        <Text variant="caption" tone="textMuted" style={styles.footer}>
          {t('fasting.history.noOlder')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: spacing.sm } });
