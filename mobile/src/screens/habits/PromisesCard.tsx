import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { AlarmNotice } from '@/components/notifications/AlarmNotice';
import { openPromiseForm } from '@/components/promises/openPromiseForm';
import { PromiseRow } from '@/components/promises/PromiseRow';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countPromises, hasUpcomingAlarm, listDuePromises } from '@/domain/promises/promises';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

export function PromisesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const promises = useRecords('promises');
  const counts = countPromises(promises, useRecords('promiseChecks'), today);
  const areAllDone = counts.dueCount > 0 && counts.doneCount === counts.dueCount;

  if (promises.length === 0) return <FirstPromiseCard />;
  return (
    <>
      <Card role="group" aria-label={t('promises.today')} style={styles.card}>
        <Touchable onPress={() => navigation.navigate('Promises')}>
          <Row gap="xs">
            <Column grow>
              <Text variant="heading">{t('promises.today')}</Text>
            </Column>
            {areAllDone ? (
              <Badge icon="party-popper" area="goal" label={t('promises.allKept')} />
            ) : (
              <Text variant="caption" tone="textMuted">
                {counts.dueCount > 0 ? t('promises.progress', counts) : t('promises.noneToday')}
              </Text>
            )}
            <Icon name="chevron-right" />
          </Row>
        </Touchable>
        {listDuePromises(promises, today).map((promise) => (
          <PromiseRow key={promise.id} promise={promise} today={today} />
        ))}
      </Card>
      {promises.some((promise) => hasUpcomingAlarm(promise, today)) && <AlarmNotice />}
    </>
  );
}

function FirstPromiseCard() {
  const { t } = useTranslation();
  return (
    <FirstSyncGate>
      <Card style={styles.card}>
        <ListRow
          {...RECORD_APPEARANCES.promises}
          title={t('promises.empty.title')}
          subtitle={t('promises.empty.message')}
        />
        <Button
          label={t('promises.new')}
          icon="plus"
          variant="outlined"
          tone="goal"
          isCompact
          onPress={openPromiseForm}
        />
      </Card>
    </FirstSyncGate>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xxs, paddingVertical: spacing.sm } });
