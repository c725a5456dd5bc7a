import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { countPromises, pauseIfDeleted } from '@/domain/promises/promises';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useRecords, useRecordTables } from '@/hooks/useRecords';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** One ring for each of the last seven days. A deleted promise counts until its deletion. */
export function WeekSummary({ today }: { today: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const ringSize = useIsSmallWindow() ? 'xs' : 'sm';
  const timezone = useAccount((account) => account.timezone);
  const promises = Object.values(useRecordTables(['promises']).promises).map((promise) =>
    pauseIfDeleted(promise, timezone),
  );
  const checks = useRecords('promiseChecks');
  const days = DAY_OFFSETS.map((offset) => {
    const date = shiftDate(today, offset);
    const initial = formatDate(date, { weekday: 'narrow' });
    return { date, initial, ...countPromises(promises, checks, date) };
  });
  const keptCount = checks.filter(
    (check) => check.doneAt && days.some(({ date }) => date === check.date),
  ).length;

  return (
    <Card area="goal">
      <Column gap="xxs">
        <Overline area="goal">{t('promises.week.title')}</Overline>
        <Text variant="subtitle">
          {keptCount > 0 ? t('promises.week.kept', { count: keptCount }) : t('promises.week.none')}
        </Text>
      </Column>
      <Row justify="space-between">
        {days.map(({ date, initial, dueCount, doneCount }) => (
          <Column
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date)}, ${t('promises.progress', { dueCount, doneCount })}`}
            align="center"
            gap="xs"
          >
            <ProgressRing area="goal" size={ringSize} progress={dueCount && doneCount / dueCount}>
              {dueCount > 0 && doneCount === dueCount && (
                <Icon name="check-bold" size="xs" tone="goal" />
              )}
            </ProgressRing>
            <Text
              variant="caption"
              weight={date === today ? 'semibold' : 'regular'}
              tone={date === today ? 'goal' : 'textMuted'}
            >
              {initial}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
