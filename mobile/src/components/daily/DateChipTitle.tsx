import type { ReactNode } from 'react';

import { getLocalDate, type LocalDate } from '@/domain/dates';

import { TimeChipTitle } from '../entries/TimeChipTitle';

interface DateChipTitleProps {
  title: string;
  date: LocalDate;
  today: LocalDate;
  error: string | undefined;
  accessory?: ReactNode;
  onChange(date: LocalDate): void;
}

/** The title of a whole day's form. The picker runs in UTC, so that no time zone shifts `date`. */
export function DateChipTitle({ date, onChange, ...props }: DateChipTitleProps) {
  return (
    <TimeChipTitle
      {...props}
      isDateOnly
      value={new Date(date)}
      timezone="UTC"
      onChange={(instant) => onChange(getLocalDate(instant, 'UTC'))}
    />
  );
}
