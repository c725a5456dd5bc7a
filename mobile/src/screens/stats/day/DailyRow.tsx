import { DAILY_TYPES } from '@/components/daily/dailyTypes';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { useSummaryContext } from '@/components/entries/useSummaryContext';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { LocalDate } from '@/domain/dates';
import { useRecords } from '@/hooks/useRecords';

const INVITATION_KEYS = {
  moodDays: 'mood.title',
  measurements: 'measurements.invitation',
} as const;

/** The record of `date`, or an invitation to add it. */
export function DailyRow<C extends keyof typeof INVITATION_KEYS>(props: {
  collection: C;
  date: LocalDate;
}) {
  const { collection, date } = props;
  const context = useSummaryContext();
  const { t } = context;
  const record = useRecords(collection).find((item) => item.date === date);
  const { openForm, describeValues } = DAILY_TYPES[collection];
  const { area, icon } = RECORD_APPEARANCES[collection];
  return (
    <ListRow
      area={area}
      icon={icon}
      title={t(`entries.types.${collection}`)}
      subtitle={record ? describeValues(record, context) : t(INVITATION_KEYS[collection])}
      accessory={record ? undefined : <Icon name="plus" tone={area} />}
      onPress={() => openForm(date)}
    />
  );
}
