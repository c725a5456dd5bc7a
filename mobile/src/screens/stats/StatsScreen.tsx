import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { UpgradeState } from '@/components/upgrade/UpgradePrompts';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { getPeriodRange, type Period } from '@/domain/stats/periods';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { openSheet } from '@/stores/overlays';

import { CalendarSheet } from './calendar/CalendarSheet';
import { DayView } from './day/DayView';
import { PeriodView } from './period/PeriodView';
import { PeriodStepper } from './PeriodStepper';
import { useStats, type Stats } from './useStats';

const PERIODS: Period[] = ['day', 'week', 'month', 'year'];
const SKELETON_HEIGHTS = [224, 112, 240];

export function StatsScreen({
  route,
}: {
  route: { params?: { period: Period; date: LocalDate } };
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const firstWeekday = useAccount((account) => account.firstWeekday);
  // The tab bar names the screen, so a small window gives the title's row to the date.
  const isSmallWindow = useIsSmallWindow();
  const [period, setPeriod] = useState<Period>('day');
  // Null follows today, also past midnight.
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setPeriod(route.params.period);
    setSelectedDate(route.params.date < today ? route.params.date : null);
  }
  const range = getPeriodRange(period, selectedDate ?? today, firstWeekday);
  const stats = useStats(period, range);

  function showPreviousPeriod(): void {
    setSelectedDate(shiftDate(range.start, -1));
  }

  function showNextPeriod(): void {
    const { end } = getPeriodRange(period, shiftDate(range.end, 1), firstWeekday);
    setSelectedDate(end < today ? end : null);
  }

  /** A date selects its week in Week, and its own day in every other view. */
  function openCalendar(): void {
    const date = selectedDate ?? today;
    const isWeek = period === 'week';
    openSheet(
      <CalendarSheet
        selection={isWeek ? range : { start: date, end: date }}
        onReset={() => setSelectedDate(null)}
        onSelect={(pickedDate) => {
          setPeriod(isWeek ? 'week' : 'day');
          setSelectedDate(pickedDate < today ? pickedDate : null);
        }}
      />,
    );
  }

  const controls = (
    <Row gap="sm" style={isSmallWindow && styles.fill}>
      <IconButton
        icon="magnify"
        label={t('search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <PeriodStepper
        period={period}
        range={range}
        hasPrevious={stats.status !== 'locked'}
        onPrevious={showPreviousPeriod}
        onNext={showNextPeriod}
        isFullWidth={isSmallWindow}
        onOpenCalendar={openCalendar}
      />
    </Row>
  );
  return (
    <TabScreen
      area="meal"
      title={t('common.tabs.Stats')}
      headline={isSmallWindow ? controls : undefined}
      headerAccessory={!isSmallWindow && controls}
      contentKey={period}
      pinnedControl={
        <SegmentedControl<Period>
          label={t('stats.period')}
          options={PERIODS.map((value) => ({ value, label: t(`stats.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <FirstSyncGate>
        <StatsContent stats={stats} />
      </FirstSyncGate>
    </TabScreen>
  );
}

const StatsContent = memo(function StatsContent({ stats }: { stats: Stats }) {
  const { t } = useTranslation();
  const [firstDay] = stats.days;

  if (stats.status === 'loading') {
    return SKELETON_HEIGHTS.map((height) => <Skeleton key={height} height={height} />);
  }
  if (stats.status === 'failed' && stats.failure) {
    return (
      <Section>
        <ErrorState failure={stats.failure} onRetry={stats.refetch} />
      </Section>
    );
  }
  if (stats.status === 'locked') {
    return (
      <Section>
        <UpgradeState
          area="meal"
          title={t('stats.lockedTitle')}
          message={t('stats.lockedMessage')}
        />
      </Section>
    );
  }
  if (stats.period === 'day' && firstDay) return <DayView day={firstDay} stats={stats} />;
  return <PeriodView stats={stats} />;
});

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
