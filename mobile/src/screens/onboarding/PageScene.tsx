import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BodyFigure } from '@/components/profile/BodyFigure';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { Area } from '@/theme/palettes';
import { getTint, useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const MIN_HEIGHT = 120;
const MAX_HEIGHT = 300;
const FIGURE_HEIGHT_SHARE = 0.8;

interface PageSceneProps {
  icon: IconName;
  area: Area;
}

/** A person before a sunrise. It uses only the free height, and is hidden below `MIN_HEIGHT`. */
export function PageScene({ icon, area }: PageSceneProps) {
  const { colors } = useTheme();
  const [freeHeight, setFreeHeight] = useState(0);
  const height = Math.min(freeHeight, MAX_HEIGHT);
  return (
    <View
      aria-hidden
      style={styles.freeSpace}
      onLayout={(event) => setFreeHeight(event.nativeEvent.layout.height)}
    >
      {height >= MIN_HEIGHT && (
        <View style={[styles.scene, { height, top: (freeHeight - height) / 2 }]}>
          <Sunrise area={area} />
          <BodyFigure bodyType="average" height={height * FIGURE_HEIGHT_SHARE} />
          <View style={[styles.badge, { backgroundColor: colors.surface }]}>
            <IconBadge icon={icon} area={area} size="lg" />
          </View>
        </View>
      )}
    </View>
  );
}

function Sunrise({ area }: { area: Area }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 360 300"
      preserveAspectRatio="xMidYMax meet"
      style={StyleSheet.absoluteFill}
    >
      <Path d="M42 296a152 152 0 1 1 276 0Z" fill={getTint(area, 'soft')} />
      <Path d="M92 296a108 108 0 1 1 176 0Z" fill={getTint(area, 'soft')} />
      <Path
        d="M24 297h312M180 22v20M96 44l10 18M264 44l-10 18M30 104l15 12"
        stroke={getTint(area, 'border')}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  freeSpace: { flexGrow: 1 },
  scene: { position: 'absolute', width: '100%', justifyContent: 'flex-end' },
  badge: { position: 'absolute', top: '26%', right: '4%', borderRadius: radius.pill },
});
