import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Feature } from '@/api/types';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { FastingPreview, LetterPreview, MissionPreview } from './FeaturePreviews';

/** The features that have no preview. */
const LISTED_FEATURES = [
  { feature: 'coaching', icon: 'hand-heart-outline' },
  { feature: 'recommendations', icon: 'lightbulb-on-outline' },
  { feature: 'full_history', icon: 'history' },
] as const;

/** A tier without `features` lists the essentials, and labels the previews as Pro Max's. */
export function TierBenefits({ features }: { features: readonly Feature[] }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {features.length === 0 && (
        <>
          <Card style={styles.list}>
            <Benefit icon="notebook-edit-outline" text={t('paywall.essentialTracking')} />
            <Benefit icon="flag-outline" text={t('paywall.essentialHabits')} />
          </Card>
          <Row justify="center">
            <Badge area="profile" icon="lock-outline" label={t('paywall.onlyInProMax')} />
          </Row>
        </>
      )}
      <LetterPreview />
      <AdaptiveRow>
        <FastingPreview />
        <MissionPreview />
      </AdaptiveRow>
      <Card style={styles.list}>
        {LISTED_FEATURES.map(({ feature, icon }) => (
          <Benefit key={feature} icon={icon} text={t(`paywall.features.${feature}`)} />
        ))}
      </Card>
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

const styles = StyleSheet.create({ list: { gap: spacing.xs, paddingVertical: spacing.md } });
