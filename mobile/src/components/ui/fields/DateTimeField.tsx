import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { getLocalDate, type LocalDate } from '@/domain/dates';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';

import { Icon } from '../Icon';
import { useSheetPanLock } from '../overlays/sheetPanLock';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

type Mode = 'date' | 'time';

export interface DateTimeFieldProps {
  value: Date;
  timezone: string;
  onChange(value: Date): void;
  /** Replaces `value` and `onChange` for the date alone. */
  datePart?: { value: Date; onChange(value: Date): void };
  /** The date that reads "Today". Defaults to the calendar's. */
  today?: LocalDate;
  modes?: readonly Mode[];
  labels?: Partial<Record<Mode, string>>;
  error?: string;
}

const ICONS = { date: 'calendar-blank-outline', time: 'clock-outline' } as const;

export function DateTimeField(props: DateTimeFieldProps) {
  const { value, timezone, modes = ['date', 'time'] } = props;
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime, languageTag, hourCycle } = useFormat();
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const calendarDate = useCalendarDate();
  const parts = { date: props.datePart ?? props, time: props };
  const [openMode, setOpenMode] = useState<Mode | null>(null);
  useSheetPanLock(openMode !== null);
  const labels = { date: t('common.date'), time: t('common.time'), ...props.labels };
  const texts = {
    date: formatRelativeDate(getLocalDate(parts.date.value, timezone), props.today ?? calendarDate),
    time: formatTime(value, timezone),
  };

  function togglePicker(mode: Mode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        {modes.map((mode, index) => (
          <Column key={mode} grow>
            <FieldFrame
              label={labels[mode]}
              isActive={mode === openMode}
              error={index === 0 ? props.error : undefined}
            >
              <Touchable
                aria-label={`${labels[mode]}, ${texts[mode]}`}
                aria-expanded={mode === openMode}
                onPress={() => togglePicker(mode)}
                style={styles.fill}
              >
                <Row gap="sm">
                  <Icon name={ICONS[mode]} size="sm" tone="textMuted" />
                  <Text style={styles.fill}>{texts[mode]}</Text>
                </Row>
              </Touchable>
            </FieldFrame>
          </Column>
        ))}
      </Row>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          label={labels[openMode]}
          value={parts[openMode].value}
          timezone={timezone}
          languageTag={languageTag}
          hourCycle={hourCycle}
          colorScheme={colorScheme}
          onChange={parts[openMode].onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
