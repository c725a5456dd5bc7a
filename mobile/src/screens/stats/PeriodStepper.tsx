import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { DateRange, Period } from '@/domain/stats/periods';
import { capitalizeText } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface PeriodStepperProps {
  period: Period;
  range: DateRange;
  hasPrevious: boolean;
  isFullWidth: boolean;
  onPrevious(): void;
  onNext(): void;
  onOpenCalendar(): void;
}

export function PeriodStepper({ period, range, ...props }: PeriodStepperProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const label = capitalizeText(usePeriodLabel(period, range));
  return (
    <Row
      justify="space-between"
      style={[
        styles.pill,
        props.isFullWidth && styles.fill,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <IconButton
        icon="chevron-left"
        isRepeatable
        variant="plain"
        label={t(`stats.previous.${period}`)}
        isDisabled={!props.hasPrevious}
        onPress={props.onPrevious}
      />
      <Touchable
        accessibilityHint={t('stats.calendarHint')}
        onPress={props.onOpenCalendar}
        style={props.isFullWidth && styles.fill}
      >
        <Text variant="label" aria-live="polite" align="center" style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        isRepeatable
        variant="plain"
        label={t(`stats.next.${period}`)}
        isDisabled={range.end >= today}
        onPress={props.onNext}
      />
    </Row>
  );
}

function usePeriodLabel(period: Period, { start, end }: DateRange): string {
  const { formatDate, formatDateRange, formatRelativeDate } = useFormat();
  const today = useToday();
  const isPastYear = new Date(end).getUTCFullYear() < new Date(today).getUTCFullYear();
  const year = isPastYear ? 'numeric' : undefined;

  if (period === 'year') return formatDate(start, { year: 'numeric' });
  if (period === 'month') return formatDate(start, { year, month: year ? 'short' : 'long' });
  if (period === 'day') {
    return year
      ? formatDate(start, { year, month: 'short', day: 'numeric' })
      : formatRelativeDate(start, today);
  }
  return formatDateRange(start, end);
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, borderWidth: sizes.border },
  fill: { flexGrow: 1 },
  // The arrows' touch targets are wider than their icons, so the label can extend into them.
  label: { marginHorizontal: -spacing.sm },
});
