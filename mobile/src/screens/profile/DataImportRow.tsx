import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';

export function DataImportRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="tray-arrow-down"
      area="profile"
      title={t('dataImport.title')}
      subtitle={t('dataImport.summary')}
      onPress={() => navigation.navigate('DataImport')}
    />
  );
}
