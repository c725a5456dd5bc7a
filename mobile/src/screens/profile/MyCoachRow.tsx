import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useRecords } from '@/hooks/useRecords';

export function MyCoachRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const coachTone = useAccount((account) => account.coachTone);
  const memoryCount = useRecords('memories').length;
  return (
    <ListRow
      icon="message-text-outline"
      area="profile"
      title={t('myCoach.title')}
      subtitle={joinDetails([
        t(`myCoach.tones.${coachTone}`),
        memoryCount > 0 && t('myCoach.memoryCount', { count: memoryCount }),
      ])}
      onPress={() => navigation.navigate('MyCoach')}
    />
  );
}
