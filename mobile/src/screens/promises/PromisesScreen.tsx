import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { AlarmNotice } from '@/components/notifications/AlarmNotice';
import { openPromiseForm } from '@/components/promises/openPromiseForm';
import { PromiseRow } from '@/components/promises/PromiseRow';
import { useGetPromiseHistory } from '@/components/promises/usePromiseChecks';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { shiftDate, type LocalDate } from '@/domain/dates';
import {
  hasPromiseEnded,
  hasUpcomingAlarm,
  sortByTime,
  type DailyPromise,
} from '@/domain/promises/promises';
import { isPromiseDue } from '@/domain/promises/schedules';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';

import { RecentDays } from './RecentDays';

const GROUPS = ['today', 'otherDays', 'paused', 'ended'] as const;
const ENDED_VISIBLE_DAYS = 7;

/** Returns null for a one-time promise that ended too long ago to list. */
function getGroup(promise: DailyPromise, today: LocalDate): (typeof GROUPS)[number] | null {
  if (hasPromiseEnded(promise, shiftDate(today, -ENDED_VISIBLE_DAYS))) return null;
  if (hasPromiseEnded(promise, today)) return 'ended';
  if (!promise.active) return 'paused';
  return isPromiseDue(promise, today) ? 'today' : 'otherDays';
}

export function PromisesScreen() {
  const { t } = useTranslation();
  const { deleteWithUndo } = useWrites();
  const today = useCalendarDate();
  const getHistory = useGetPromiseHistory();
  const promises = sortByTime(useRecords('promises'));
  const sections = GROUPS.map((group) => ({
    group,
    members: promises.filter((promise) => getGroup(promise, today) === group),
  })).filter(({ members }) => members.length > 0);

  return (
    <StackScreen
      area="goal"
      title={t('promises.title')}
      headerAccessory={
        <IconButton
          icon="plus"
          label={t('promises.new')}
          variant="filled"
          tone="goal"
          onPress={openPromiseForm}
        />
      }
    >
      <SyncNotice />
      {sections.length === 0 && <NoPromises />}
      {promises.some((promise) => hasUpcomingAlarm(promise, today)) && <AlarmNotice />}
      {sections.map(({ group, members }) => (
        <Section key={group} title={t(`promises.groups.${group}`)}>
          {members.map((promise) => (
            <SwipeRow key={promise.id} onDelete={() => deleteWithUndo('promises', promise)}>
              <PromiseRow promise={promise} history={getHistory(promise)} date={today} showsDays />
              {promise.repeatDays.length > 0 && (
                <RecentDays history={getHistory(promise)} today={today} />
              )}
            </SwipeRow>
          ))}
        </Section>
      ))}
    </StackScreen>
  );
}

function NoPromises() {
  const { t } = useTranslation();
  return (
    <FirstSyncGate>
      <Column grow justify="center">
        <EmptyState
          {...RECORD_APPEARANCES.promises}
          title={t('promises.empty.title')}
          message={t('promises.empty.message')}
          action={{ label: t('promises.new'), onPress: openPromiseForm }}
        />
      </Column>
    </FirstSyncGate>
  );
}
