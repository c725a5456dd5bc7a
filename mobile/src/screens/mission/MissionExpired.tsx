import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { REST_ICON } from '@/components/promises/dayAppearances';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';

/** Replaces the mission of a date that has ended, which an old notification can open. */
export function MissionExpired({ title }: { title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column grow justify="center">
      <EmptyState
        icon={REST_ICON}
        area="goal"
        title={title}
        message={t('errors.mission_expired')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Column>
  );
}
