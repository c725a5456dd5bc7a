import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBadges } from '@/components/badges/useBadges';
import { DividedList } from '@/components/ui/DividedList';
import { ErrorState } from '@/components/ui/ErrorState';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listEarnedBadges, listUnearnedBadges, type Badge } from '@/domain/badges/badges';
import { spacing } from '@/theme/tokens';

import { EarnedBadgeTile } from './EarnedBadgeTile';
import { UnearnedBadgeRow } from './UnearnedBadgeRow';

const SKELETON_HEIGHT = 460;

export function BadgesScreen() {
  const { t } = useTranslation();
  const { badges, failure, refetch } = useBadges({ isVisible: useIsFocused() });
  return (
    <StackScreen area="profile" title={t('badges.title')}>
      {badges && <BadgeGroups badges={badges} />}
      {!badges && failure && <ErrorState failure={failure} onRetry={refetch} />}
      {!badges && !failure && <Skeleton height={SKELETON_HEIGHT} />}
    </StackScreen>
  );
}

function BadgeGroups({ badges }: { badges: Badge[] }) {
  const { t } = useTranslation();
  const earnedBadges = listEarnedBadges(badges);
  const unearnedBadges = listUnearnedBadges(badges);
  return (
    <>
      <Column gap="xs">
        <Text variant="subtitle" role="heading">
          {earnedBadges.length > 0
            ? t('badges.earnedCount', { value: earnedBadges.length, total: badges.length })
            : t('badges.noneEarned')}
        </Text>
        <Text tone="textMuted">{t('badges.introduction')}</Text>
      </Column>
      {earnedBadges.length > 0 && (
        <Row align="stretch" wrap style={styles.grid}>
          {earnedBadges.map((badge) => (
            <Column key={badge.name} style={styles.cell}>
              <EarnedBadgeTile badge={badge} />
            </Column>
          ))}
        </Row>
      )}
      {unearnedBadges.length > 0 && (
        <Section title={t('badges.inProgress')}>
          <DividedList>
            {unearnedBadges.map((badge) => (
              <UnearnedBadgeRow key={badge.name} badge={badge} />
            ))}
          </DividedList>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.md / 2 },
  cell: { width: '50%', padding: spacing.md / 2 },
});
