import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/dates';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { useFormat } from '@/hooks/useFormat';

interface DateRange {
  firstDate: LocalDate | null;
  lastDate: LocalDate | null;
}

export function useDateRangeText({ firstDate, lastDate }: DateRange): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!firstDate || !lastDate) return undefined;
  const [start, end] = [firstDate, lastDate].map((date) =>
    preventLineBreaks(formatDate(date, { dateStyle: 'medium' })),
  );
  return firstDate === lastDate ? start : t('units.range', { start, end });
}
