import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_DAY_START_HOUR } from '@/api/generated/constants';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toZonedDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate, useNow, useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet, openSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

const APPEARANCE = { icon: 'weather-night', area: 'sleep' } as const;
const HOURS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => hour);

function useFormatHour(): (hour: number) => string {
  const { t } = useTranslation();
  const { formatWallTime } = useFormat();
  return (hour) => (hour === 0 ? t('dayStart.midnightName') : formatWallTime(`0${hour}:00`));
}

export function DayStartRow() {
  const { t } = useTranslation();
  const formatHour = useFormatHour();
  const hour = useAccount((account) => account.dayStartHour);
  return (
    <ListRow
      {...APPEARANCE}
      title={t('dayStart.title')}
      subtitle={formatHour(hour)}
      onPress={() => openSheet(<DayStartSheet />)}
    />
  );
}

function DayStartSheet() {
  const { t } = useTranslation();
  const formatHour = useFormatHour();
  const { updateAccount } = useWrites();
  const storedHour = useAccount((account) => account.dayStartHour);
  const [selectedHour, setSelectedHour] = useState(storedHour);
  const timezone = useAccount((account) => account.timezone);
  const currentHour = toZonedDate(useNow(millisecondsInMinute), timezone).getHours();
  const hasDateStarted = useToday() === useCalendarDate();
  const isDeferred = hasDateStarted && currentHour < selectedHour;

  async function saveHour(): Promise<void> {
    const isSaved =
      selectedHour === storedHour || (await updateAccount({ dayStartHour: selectedHour }));
    if (isSaved) closeSheet();
  }

  return (
    <>
      <SheetTitle title={t('dayStart.title')} badge={APPEARANCE} />
      <Row wrap role="radiogroup" aria-label={t('dayStart.title')} style={styles.grid}>
        {HOURS.map((hour) => (
          <View key={hour} style={hour === 0 ? styles.fullCell : styles.cell}>
            <Chip
              role="radio"
              area={APPEARANCE.area}
              label={formatHour(hour)}
              isSelected={hour === selectedHour}
              onPress={() => setSelectedHour(hour)}
            />
          </View>
        ))}
      </Row>
      <Text aria-live="polite">
        {selectedHour === 0
          ? t('dayStart.midnight')
          : t(isDeferred ? 'dayStart.deferred' : 'dayStart.late', {
              time: formatHour(selectedHour),
            })}
      </Text>
      <Section>
        <ListRow
          icon="history"
          area="goal"
          title={t('dayStart.history')}
          subtitle={t('dayStart.historyHelp')}
        />
        <ListRow
          icon="calendar-blank-outline"
          area="water"
          title={t('dayStart.calendar')}
          subtitle={t('dayStart.calendarHelp')}
        />
      </Section>
      <SheetFooter>
        <Button label={t('common.save')} tone={APPEARANCE.area} onPress={saveHour} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { columnGap: spacing.sm },
  fullCell: { width: '100%' },
  cell: { flexBasis: '30%', flexGrow: 1 },
});
