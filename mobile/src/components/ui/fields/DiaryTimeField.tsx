import { useTranslation } from 'react-i18next';

import { MAX_FUTURE_OFFSET_MS } from '@/api/generated/constants';
import { getLocalDate } from '@/domain/dates';
import { getDiaryDate, moveToDiaryDate } from '@/domain/diary/diaryDate';
import { useAccountSession } from '@/hooks/useAuth';
import { useDiaryZone, useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { Column } from '../Stack';
import { Text } from '../Text';
import { DateTimeField, type DateTimeFieldProps } from './DateTimeField';

type DiaryTimeFieldProps = Pick<DateTimeFieldProps, 'value' | 'timezone' | 'onChange' | 'error'>;

/** Picks an entry's instant as its diary date and a wall time, which can be after midnight. */
export function DiaryTimeField(props: DiaryTimeFieldProps) {
  const { value, timezone, onChange } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { clock } = useAccountSession();
  const zone = useDiaryZone(timezone);
  const today = useToday();
  const date = getDiaryDate(value, zone);
  const valueOnDate = moveToDiaryDate(value, date, { timezone, dayStartChanges: [] });

  function changeDate(picked: Date): void {
    onChange(moveToDiaryDate(picked, getLocalDate(picked, timezone), zone));
  }

  /** Keeps the diary date, unless that is in the future: 01:00 picked at noon is the past night. */
  function changeTime(picked: Date): void {
    const inSameDay = moveToDiaryDate(picked, date, zone);
    const isFuture = inSameDay.getTime() > clock.getTime().getTime() + MAX_FUTURE_OFFSET_MS;
    onChange(isFuture ? picked : inSameDay);
  }

  return (
    <Column gap="xs">
      <DateTimeField
        {...props}
        today={today}
        datePart={{ value: valueOnDate, onChange: changeDate }}
        onChange={changeTime}
      />
      {date !== getLocalDate(value, timezone) && (
        <Text variant="caption" tone="textMuted">
          {t('dayStart.afterMidnight', { weekday: formatDate(date, { weekday: 'long' }) })}
        </Text>
      )}
    </Column>
  );
}
