import { useNavigation } from '@react-navigation/native';
import { millisecondsInSecond } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCanAlarmsRing } from '@/components/notifications/useNotificationPermission';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import { isMissionRinging, listRepeatTimes } from '@/domain/notifications/alarms';
import type { DailyPromise } from '@/domain/promises/promises';
import { resolveWallTime } from '@/domain/wallTime';
import { useBackButton } from '@/hooks/useBackButton';
import { useClockTime } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';
import { sizes, spacing } from '@/theme/tokens';

/** The only part of the screen that re-renders every second. */
export function MissionHeader({ promise, date }: { promise: DailyPromise; date: LocalDate }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { timezone } = useServices().device.getSettings();
  const now = useClockTime(useServices().clock, millisecondsInSecond);
  const alarmTime = resolveWallTime(date, promise.time, timezone);
  const isRinging = useCanAlarmsRing() && isMissionRinging(promise, date, { now, timezone });

  return (
    <>
      <Row justify={isRinging ? 'center' : 'flex-start'} style={styles.statusRow}>
        {isRinging ? (
          <RingCountdown alarmTime={alarmTime} now={now} />
        ) : (
          <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        )}
      </Row>
      <Column justify="center" style={styles.title}>
        <Text variant="clock" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {formatTime(now, timezone)}
        </Text>
        <Text variant="heading" align="center" role="heading" numberOfLines={2}>
          {promise.title}
        </Text>
      </Column>
    </>
  );
}

/** Also keeps Android's back button from leaving a ringing alarm. */
function RingCountdown({ alarmTime, now }: { alarmTime: Date; now: Date }) {
  const { t } = useTranslation();
  useBackButton(useServices().haptics.playWarning);
  const [nextRingTime] = listRepeatTimes(alarmTime, now);
  const label = nextRingTime
    ? t('missions.ringsAgain', {
        count: differenceInSeconds(nextRingTime, now, { roundingMethod: 'ceil' }),
      })
    : t('missions.lastRing');
  return <Badge icon="alarm" area="goal" label={label} />;
}

const styles = StyleSheet.create({
  statusRow: { minHeight: sizes.touchTarget, marginBottom: -spacing.md },
  title: { flexGrow: 1, maxHeight: sizes.missionTitle },
});
