import { addMonths } from 'date-fns/addMonths';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getLocalDate, toCalendarDate, type LocalDate } from '@/domain/dates';
import { capitalizeText } from '@/domain/text';
import { listWeekdaysFrom } from '@/domain/weekdays';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

interface MonthHeaderProps {
  /** Any date of the month. */
  month: LocalDate;
  firstWeekday: number;
  onChange(month: LocalDate): void;
}

export function MonthHeader({ month, firstWeekday, onChange }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormat();
  const title = capitalizeText(formatDate(month, { year: 'numeric', month: 'long' }));
  const initials = listWeekdaysFrom(firstWeekday).map((day) => formatWeekday(day, 'narrow'));

  function shiftMonth(monthCount: number): void {
    onChange(getLocalDate(addMonths(toCalendarDate(month), monthCount), 'UTC'));
  }

  return (
    <>
      <Row style={styles.title}>
        <Column grow>
          <Text variant="heading" role="heading" aria-live="polite">
            {title}
          </Text>
        </Column>
        <IconButton
          icon="chevron-left"
          isRepeatable
          label={t('cycle.calendar.previous')}
          variant="plain"
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon="chevron-right"
          isRepeatable
          label={t('cycle.calendar.next')}
          variant="plain"
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row aria-hidden>
        {initials.map((initial, index) => (
          <Column key={index} grow>
            <Text variant="caption" tone="textMuted" align="center">
              {initial}
            </Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: spacing.md },
});
