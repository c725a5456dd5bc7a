import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BADGE_APPEARANCES } from '@/components/badges/badgeAppearances';
import { BadgeMedal } from '@/components/badges/BadgeMedal';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { EarnedBadge } from '@/domain/badges/badges';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

const DATE_WITH_YEAR = { dateStyle: 'medium' } as const;

export function EarnedBadgeTile({ badge }: { badge: EarnedBadge }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { area } = BADGE_APPEARANCES[badge.name];
  return (
    <Card area={area} accessible style={styles.tile}>
      <BadgeMedal badge={badge} />
      <Column gap="xxs" style={styles.text}>
        <Text weight="semibold" align="center">
          {t(`badges.names.${badge.name}`)}
        </Text>
        <Text variant="caption" tone="textMuted" align="center">
          {t(`badges.rules.${badge.name}`, { target: badge.target })}
        </Text>
      </Column>
      <Text variant="caption" weight="semibold" tone={area} align="center">
        {formatDate(badge.earnedOn, DATE_WITH_YEAR)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flexGrow: 1 },
});
