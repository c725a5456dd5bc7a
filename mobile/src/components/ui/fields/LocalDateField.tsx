import { getLocalDate, type LocalDate } from '@/domain/dates';

import { DateTimeField } from './DateTimeField';

interface LocalDateFieldProps {
  label: string;
  value: LocalDate;
  onChange(value: LocalDate): void;
  error?: string;
  today?: LocalDate;
}

/** Picks a calendar date. The picker runs in UTC, so that no time zone can shift it. */
export function LocalDateField({ label, value, onChange, error, today }: LocalDateFieldProps) {
  return (
    <DateTimeField
      modes={['date']}
      labels={{ date: label }}
      value={new Date(value)}
      timezone="UTC"
      error={error}
      today={today}
      onChange={(instant) => onChange(getLocalDate(instant, 'UTC'))}
    />
  );
}
