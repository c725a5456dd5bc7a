import { useTranslation } from 'react-i18next';

import { usePromiseSummary } from '@/components/promises/usePromiseSummary';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import type { TrackedPromise } from '@/domain/promises/habitDays';
import { isWeekly } from '@/domain/promises/schedules';
import { getStreak, getWeekProgress } from '@/domain/promises/streaks';
import { joinDetails } from '@/domain/text';
import { useToneColor } from '@/theme/theme';

export function StreakCard({ promise, history, today }: TrackedPromise & { today: LocalDate }) {
  const { t } = useTranslation();
  const { describeSchedule, describeWeek } = usePromiseSummary();
  const count = getStreak(history, today);
  const area = count > 0 ? 'weight' : 'goal';
  const color = useToneColor(area);
  const week = isWeekly(promise, today) ? getWeekProgress(history, today) : null;
  const streakText = t(week ? 'promises.weekStreak' : 'promises.streak', { count });
  return (
    <Card area={area}>
      <Row gap="md">
        <IconBadge icon={count > 0 ? 'fire' : 'sprout'} area={area} size="md" />
        <Column grow>
          <Text variant="subtitle">{count > 0 ? streakText : t('promises.noStreak')}</Text>
          <Text variant="label" weight="regular" tone="textMuted">
            {joinDetails([
              describeSchedule(promise),
              !promise.active && t('promises.groups.paused'),
            ])}
          </Text>
        </Column>
      </Row>
      {week && week.targetCount > 0 && (
        <Column gap="xs">
          <ProgressBar progress={week.doneCount / week.targetCount} color={color} />
          <Text variant="caption" tone="textMuted">
            {describeWeek(week, today)}
          </Text>
        </Column>
      )}
    </Card>
  );
}
