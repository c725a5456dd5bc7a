import { useTranslation } from 'react-i18next';

import type { Feature, Schemas } from '@/api/types';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** In display order. */
const FEATURE_ICONS: Record<Feature, IconName> = {
  reports: 'email-heart-outline',
  coaching: 'hand-heart-outline',
  recommendations: 'lightbulb-on-outline',
  fasting: 'timer-sand',
  mission_alarms: 'alarm',
  full_history: 'history',
};

export function TierBenefits({ definition }: { definition: Schemas['TierRead'] }) {
  const { t } = useTranslation();
  const features = (Object.keys(FEATURE_ICONS) as Feature[]).filter((feature) =>
    definition.features.includes(feature),
  );
  return (
    <Column gap="sm">
      <Benefit icon="creation" text={t('paywall.aiLimit', { limit: definition.dailyAiLimit })} />
      {features.map((feature) => (
        <Benefit
          key={feature}
          icon={FEATURE_ICONS[feature]}
          text={t(`paywall.features.${feature}`)}
        />
      ))}
      {features.length === 0 && (
        <>
          <Benefit icon="notebook-edit-outline" text={t('paywall.essentialTracking')} />
          <Benefit icon="flag-outline" text={t('paywall.essentialHabits')} />
        </>
      )}
    </Column>
  );
}

function Benefit({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon name={icon} tone="profile" />
      <Column grow>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
