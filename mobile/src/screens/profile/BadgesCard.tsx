import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BadgeMedal } from '@/components/badges/BadgeMedal';
import { useBadges } from '@/components/badges/useBadges';
import { Card } from '@/components/ui/Card';
import { Celebration } from '@/components/ui/Celebration';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listEarnedBadges, selectFeaturedBadges, type Badge } from '@/domain/badges/badges';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';

import { useClaimBadges } from './useClaimBadges';

const SKELETON_HEIGHT = 168;
const MIN_FOUR_COLUMN_WINDOW_WIDTH = 360;

export function BadgesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { badges, failure } = useBadges({ isVisible: useIsFocused() });
  const openBadges = () => navigation.navigate('Badges');
  if (badges) return <FeaturedBadges badges={badges} onPress={openBadges} />;
  if (!failure) return <Skeleton height={SKELETON_HEIGHT} />;
  return (
    <Section>
      <ListRow
        icon="medal-outline"
        area="profile"
        title={t('badges.title')}
        subtitle={t('common.loadFailed')}
        onPress={openBadges}
      />
    </Section>
  );
}

/** The celebration stays inside this card, so it covers no form and no message. */
function FeaturedBadges({ badges, onPress }: { badges: Badge[]; onPress(): void }) {
  const { t } = useTranslation();
  const newNames = useClaimBadges(badges);
  const columnCount = useTextRelativeWidth() < MIN_FOUR_COLUMN_WINDOW_WIDTH ? 3 : 4;
  const featuredBadges = selectFeaturedBadges(badges, newNames, columnCount);
  const isCelebrating = newNames.length > 0;
  return (
    <Touchable onPress={onPress}>
      <Card area={isCelebrating ? 'weight' : undefined}>
        <Row gap="sm">
          <Text variant="heading" role={isCelebrating ? 'alert' : undefined} style={styles.title}>
            {isCelebrating ? t('badges.newCount', { count: newNames.length }) : t('badges.title')}
          </Text>
          <Text variant="caption" tone="textMuted">
            {t('badges.progress', { value: listEarnedBadges(badges).length, total: badges.length })}
          </Text>
          <Icon name="chevron-right" tone="textMuted" />
        </Row>
        <Row gap="xs" align="stretch">
          {featuredBadges.map((badge) => (
            <FeaturedBadge key={badge.name} badge={badge} />
          ))}
        </Row>
        {isCelebrating && <Celebration />}
      </Card>
    </Touchable>
  );
}

function FeaturedBadge({ badge }: { badge: Badge }) {
  const { t } = useTranslation();
  return (
    <Column grow gap="xs" align="center">
      <BadgeMedal badge={badge} />
      <Column style={styles.labels}>
        <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={1.3}>
          {t(`badges.names.${badge.name}`)}
        </Text>
        {badge.earnedOn === null && (
          <Text variant="caption" tone="textMuted" align="center" maxFontSizeMultiplier={1.3}>
            {t('badges.progress', { value: badge.progress, total: badge.target })}
          </Text>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  labels: { flexGrow: 1, justifyContent: 'space-between' },
});
