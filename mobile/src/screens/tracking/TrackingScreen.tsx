import { useTranslation } from 'react-i18next';

import { TOPIC_APPEARANCES } from '@/components/tracking/topicAppearances';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { SETTINGS_BY_TOPIC, type Topic } from '@/domain/profile/tracking';
import { useTracking } from '@/hooks/useTracking';
import { useWrites } from '@/hooks/useWrites';

import { DayStartRow } from './DayStartRow';

export function TrackingScreen() {
  const { t } = useTranslation();
  const tracking = useTracking();
  return (
    <StackScreen area="profile" title={t('tracking.title')}>
      <Text tone="textMuted">{t('tracking.explanation')}</Text>
      <Section title={t('tracking.groups.food')}>
        <TopicSwitch topic="meals" />
        {tracking.meals && <TopicSwitch topic="calories" hint={t('tracking.hints.calories')} />}
        <TopicSwitch topic="water" />
        <TopicSwitch topic="fasting" />
      </Section>
      <Section title={t('tracking.groups.body')}>
        <TopicSwitch topic="weight" hint={t('tracking.hints.weight')} />
        <TopicSwitch topic="workouts" />
        <TopicSwitch topic="steps" />
      </Section>
      <Section title={t('tracking.groups.wellbeing')}>
        <TopicSwitch topic="sleep" />
        <TopicSwitch topic="mood" />
        <TopicSwitch topic="cycle" />
      </Section>
      <Section>
        <DayStartRow />
      </Section>
    </StackScreen>
  );
}

function TopicSwitch({ topic, hint }: { topic: Topic; hint?: string }) {
  const { t } = useTranslation();
  const { updateAccount, updateProfile } = useWrites();
  const tracking = useTracking();

  function saveSwitch(isOn: boolean) {
    return topic === 'cycle'
      ? updateProfile({ cycleTracking: isOn, cycleHidden: !isOn })
      : updateAccount({ [SETTINGS_BY_TOPIC[topic]]: isOn });
  }

  return (
    <SwitchRow
      {...TOPIC_APPEARANCES[topic]}
      title={t(`tracking.topics.${topic}`)}
      subtitle={hint}
      value={tracking[topic]}
      onChange={saveSwitch}
    />
  );
}
