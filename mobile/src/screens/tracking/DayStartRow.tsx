import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_DAY_START_HOUR } from '@/api/generated/constants';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet, openSheet } from '@/stores/overlays';

const APPEARANCE = { icon: 'weather-night', area: 'sleep' } as const;
const HOURS = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => hour);

function useFormatHour(): (hour: number) => string {
  const { formatWallTime } = useFormat();
  return (hour) => formatWallTime(`${String(hour).padStart(2, '0')}:00`);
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

  async function saveHour(): Promise<void> {
    const isSaved =
      selectedHour === storedHour || (await updateAccount({ dayStartHour: selectedHour }));
    if (isSaved) closeSheet();
  }

  return (
    <>
      <SheetTitle title={t('dayStart.title')} badge={APPEARANCE} />
      <Row gap="xs" wrap role="radiogroup" aria-label={t('dayStart.title')}>
        {HOURS.map((hour) => (
          <Chip
            key={hour}
            role="radio"
            area={APPEARANCE.area}
            label={formatHour(hour)}
            isSelected={hour === selectedHour}
            onPress={() => setSelectedHour(hour)}
          />
        ))}
      </Row>
      <Text aria-live="polite">
        {selectedHour === 0
          ? t('dayStart.midnight')
          : t('dayStart.late', { time: formatHour(selectedHour) })}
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
