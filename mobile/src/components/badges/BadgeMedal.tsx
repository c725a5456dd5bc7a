import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column } from '@/components/ui/Stack';
import type { Badge } from '@/domain/badges/badges';
import { areaTints } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { BADGE_APPEARANCES } from './badgeAppearances';

/** An earned badge is a filled disc. Any other is muted, inside a ring of its progress. */
export function BadgeMedal({ badge }: { badge: Badge }) {
  const { colors } = useTheme();
  const { icon, area } = BADGE_APPEARANCES[badge.name];
  if (badge.earnedOn === null) {
    return (
      <ProgressRing size="medal" area={area} progress={badge.progress / badge.target}>
        <Column style={[styles.disc, { backgroundColor: colors.surfaceMuted }]}>
          <Icon name={icon} size="lg" tone="textMuted" />
        </Column>
      </ProgressRing>
    );
  }
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.rim, { borderColor: getTint(area, 'border') }]}
    >
      <LinearGradient
        colors={[areaTints[area], colors.area[area]]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.disc}
      >
        <Icon name={icon} size="lg" tone="onAccent" />
      </LinearGradient>
    </Column>
  );
}

const styles = StyleSheet.create({
  rim: {
    width: sizes.ring.medal,
    height: sizes.ring.medal,
    borderRadius: radius.pill,
    borderWidth: sizes.selectedBorder,
  },
  disc: {
    width: sizes.ring.medal - spacing.md,
    height: sizes.ring.medal - spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
