import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useTracking } from '@/hooks/useTracking';

export function TrackingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const switches = Object.values(useTracking());
  return (
    <ListRow
      icon="tune-variant"
      area="profile"
      title={t('tracking.title')}
      subtitle={t('tracking.summary', {
        shownCount: switches.filter(Boolean).length,
        totalCount: switches.length,
      })}
      onPress={() => navigation.navigate('Tracking')}
    />
  );
}
