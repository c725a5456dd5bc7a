import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { DateTimeField } from '@/components/ui/fields/DateTimeField';
import { DiaryTimeField } from '@/components/ui/fields/DiaryTimeField';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getLocalDate, type LocalDate } from '@/domain/dates';
import { getDiaryDate } from '@/domain/diary/diaryDate';
import { joinDetails } from '@/domain/text';
import { useDiaryZone, useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface TimeChipTitleProps {
  title: string;
  value: Date;
  timezone: string;
  onChange(value: Date): void;
  /** Expands the chip. */
  error?: string;
  /** Precedes the date in the chip, such as "Lunch". */
  typeLabel?: string;
  /** For a record of a whole day. */
  isDateOnly?: boolean;
  /** Defaults to the current diary date. */
  today?: LocalDate;
  accessory?: ReactNode;
  /** The control that changes the type. */
  children?: ReactNode;
}

/** A sheet's title row, with one chip that expands to the entry's type, date and time. */
export function TimeChipTitle({
  title,
  typeLabel,
  isDateOnly,
  today,
  accessory,
  children,
  ...time
}: TimeChipTitleProps) {
  const { formatRelativeDate, formatTime } = useFormat();
  const { surface: backgroundColor, border: borderColor } = useTheme().colors;
  const diaryToday = useToday();
  const zone = useDiaryZone(time.timezone);
  const [isOpen, setIsOpen] = useState(false);
  const isExpanded = isOpen || time.error !== undefined;
  const date = isDateOnly
    ? getLocalDate(time.value, time.timezone)
    : getDiaryDate(time.value, zone);
  const dateText = formatRelativeDate(date, today ?? diaryToday);
  const timeText = formatTime(time.value, time.timezone);
  const label = joinDetails([typeLabel, isDateOnly ? dateText : `${dateText} ${timeText}`]);

  function toggleFields(): void {
    Keyboard.dismiss();
    setIsOpen(!isExpanded);
  }

  return (
    <Column gap="sm">
      <Row justify="space-between" wrap style={styles.titleRow}>
        <Text variant="subtitle" role="heading" numberOfLines={2} style={styles.shrinking}>
          {title}
        </Text>
        <Row gap="xs" style={styles.shrinking}>
          <Touchable
            aria-label={label}
            aria-expanded={isExpanded}
            onPress={toggleFields}
            style={styles.shrinking}
          >
            <Row gap="xs" style={[styles.chip, { backgroundColor, borderColor }]}>
              <Text variant="label" style={styles.shrinking}>
                {label}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" />
            </Row>
          </Touchable>
          {accessory}
        </Row>
      </Row>
      {isExpanded && (
        <>
          {children}
          {isDateOnly ? (
            <DateTimeField {...time} modes={['date']} today={today} />
          ) : (
            <DiaryTimeField {...time} />
          )}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { columnGap: spacing.sm },
  shrinking: { flexShrink: 1 },
  chip: {
    minHeight: sizes.compactControl,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
  },
});
