import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useOpenPaywall } from '@/hooks/useFeature';

const FEATURES = [
  { name: 'coaching', icon: 'hand-heart-outline', area: 'coach' },
  { name: 'recommendations', icon: 'lightbulb-on-outline', area: 'weight' },
] as const;

/** These features appear in Chat and have no screen, so they need a row only while locked. */
export function LockedFeatures() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const unlockedNames = useAccount((account) => account.entitlement.features);
  const lockedFeatures = FEATURES.filter(({ name }) => !unlockedNames.includes(name));
  if (lockedFeatures.length === 0) return null;
  return (
    <Section title={t('paywall.tiers.promax')}>
      {lockedFeatures.map(({ name, ...appearance }) => (
        <ListRow
          key={name}
          {...appearance}
          title={t(`profileTab.${name}.title`)}
          subtitle={t(`profileTab.${name}.summary`)}
          onPress={openPaywall}
        />
      ))}
    </Section>
  );
}
