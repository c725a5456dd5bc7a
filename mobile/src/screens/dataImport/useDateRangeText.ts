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
  const [first, last] = [firstDate, lastDate].map((date) =>
    preventLineBreaks(formatDate(date, { dateStyle: 'medium' })),
  );
  return firstDate === lastDate ? first : t('dataImport.dateRange', { first, last });
}
