import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/useRecords';

/** Returns the `label` and `onPress` of a button that opens Pick goals. */
export function usePickGoalsAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasGoals = useRecords('goals').length > 0;
  return {
    label: t(hasGoals ? 'chat.actions.pick_next_goals' : 'habits.pickFirstGoals'),
    onPress: () => navigation.navigate('PickGoals'),
  };
}
