import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import {
  useHealthConnectionState,
  useHealthProviderName,
} from '@/components/health/useHealthConnection';
import { ListRow } from '@/components/ui/ListRow';

export function HealthRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useHealthConnectionState();
  return (
    <ListRow
      {...HEALTH_APPEARANCES.connection}
      title={useHealthProviderName()}
      subtitle={t(`health.statuses.${status}`)}
      onPress={() => navigation.navigate('Health')}
    />
  );
}
