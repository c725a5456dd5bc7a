import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePickGoalsAction } from '@/components/goals/usePickGoalsAction';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { OpenWeek } from '@/domain/goals/goals';
import { joinDetails } from '@/domain/text';

/** The next step of the 7-day goals. Renders nothing while a week is under way. */
export function GoalPrompt({ week }: { week: OpenWeek | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pickGoalsAction = usePickGoalsAction();
  const notice = { icon: 'flag-checkered', area: 'goal' } as const;

  if (!week) {
    return (
      <Notice {...notice} title={t('goals.emptyTitle')} message={t('goals.emptyMessage')}>
        <Button {...pickGoalsAction} variant="outlined" tone="goal" isCompact />
      </Notice>
    );
  }
  if (week.dayNumber === 0) {
    return (
      <Notice {...notice} title={joinDetails([t('goals.title'), t('goals.startsTomorrow')])} />
    );
  }
  if (!week.isRecapDue) return null;
  return (
    <Notice {...notice} title={t('habits.recapDue')}>
      <Button
        label={t('goals.recap.open')}
        tone="goal"
        isCompact
        onPress={() => navigation.navigate('Goals')}
      />
    </Notice>
  );
}
