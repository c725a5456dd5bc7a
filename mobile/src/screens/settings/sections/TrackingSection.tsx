import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';
import { HealthRow } from '@/screens/health/HealthRow';

import { DayStartRow } from '../DayStartRow';

export function TrackingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { updateProfile } = useWrites();
  const isCycleTracked = useAccount((account) => account.profile?.cycleTracking ?? false);
  return (
    <Section title={t('settings.sections.tracking')}>
      <ListRow
        icon="bell-outline"
        area="goal"
        title={t('notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <HealthRow />
      <DayStartRow />
      <SwitchRow
        {...RECORD_APPEARANCES.cycleDays}
        title={t('settings.cycle.title')}
        subtitle={t('settings.cycle.subtitle')}
        value={isCycleTracked}
        onChange={(cycleTracking) => updateProfile({ cycleTracking })}
      />
    </Section>
  );
}
