import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { ActionCard } from './actions/ActionCard';

/** Replaces a card whose metrics the user hides. */
export function HiddenCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ActionCard
      variant="plain"
      area="profile"
      icon="eye-off-outline"
      title={t('tracking.hidden')}
      subtitle={t('tracking.switchedOff')}
      action={
        <Button
          variant="text"
          tone="profile"
          label={t('tracking.change')}
          onPress={() => navigation.navigate('Tracking')}
        />
      }
    />
  );
}
