import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { openDisplayNameForm } from '@/components/profile/DisplayNameForm';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';

import { ToneChoice } from './ToneChoice';

export function MyCoachScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const displayName = useAccount((account) => account.displayName);
  return (
    <StackScreen area="coach" title={t('myCoach.title')}>
      <ToneChoice />
      <Section title={t('myCoach.aboutYou')}>
        <ListRow
          icon="account-outline"
          area="coach"
          title={t('myCoach.name.title')}
          subtitle={displayName ?? t('myCoach.name.question')}
          onPress={openDisplayNameForm}
        />
        <ListRow
          icon="head-heart-outline"
          area="coach"
          title={t('memories.title')}
          subtitle={t('memories.summary')}
          onPress={() => navigation.navigate('Memories')}
        />
      </Section>
    </StackScreen>
  );
}
