import { useTranslation } from 'react-i18next';

import { useChangeCheck } from '@/components/promises/useChangeCheck';
import { useMissionState } from '@/components/promises/useMissionState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import { getDayStatus, isBackfillExpired } from '@/domain/promises/checks';
import type { TrackedPromise } from '@/domain/promises/habitDays';
import { capitalizeText } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

const STATES = ['done', 'rest', 'open'] as const;

interface DayEditorProps extends TrackedPromise {
  date: LocalDate;
  today: LocalDate;
}

/** Sets the selected date to kept, a rest day or open. */
export function DayEditor({ promise, history, date, today }: DayEditorProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const status = getDayStatus(history, date);
  const changeCheck = useChangeCheck(promise, date, status);
  const missionState = useMissionState(promise, date);
  const isExpired = isBackfillExpired(date, today);
  const title = capitalizeText(formatRelativeDate(date, today));

  const labels = {
    done: t('promises.states.done'),
    rest: t('promises.states.rest'),
    open: t(date === today ? 'promises.states.pending' : 'promises.states.open'),
  };

  function getHint(): string {
    if (isExpired) return t('errors.backfill_expired');
    if (status === 'off') return t('chatActions.notDue');
    return t(missionState === 'expired' ? 'errors.mission_expired' : 'promises.restHint');
  }

  return (
    <Column gap="sm">
      <Column gap="xxs" aria-live="polite">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="textMuted">
          {getHint()}
        </Text>
      </Column>
      {!isExpired && status !== 'off' && (
        <SegmentedControl
          label={title}
          options={STATES.map((value) => ({ value, label: labels[value] }))}
          value={status === 'optional' ? 'open' : status}
          onChange={changeCheck}
        />
      )}
    </Column>
  );
}
