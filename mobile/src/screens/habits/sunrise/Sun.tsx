import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { sunColors } from '@/theme/skies';
import { withOpacity } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const DIAMETER = 58;
const HALO_DIAMETERS = [90, 124];
const RISE_DISTANCE = 66;

/** Shows its top edge above the hills at a `progress` of 0, and is clear of them at 1. */
export function Sun({ progress }: { progress: SharedValue<number> }) {
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -RISE_DISTANCE * progress.get() }],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.85, 1.1]) }],
  }));
  return (
    <Animated.View style={[styles.centered, styles.position, riseStyle]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.centered, haloStyle]}>
        {HALO_DIAMETERS.map((size) => (
          <View key={size} style={[styles.halo, { width: size, height: size }]} />
        ))}
      </Animated.View>
      <LinearGradient colors={[sunColors.top, sunColors.bottom]} style={styles.disc} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  position: { position: 'absolute', right: 52, bottom: 2 },
  halo: {
    position: 'absolute',
    borderRadius: radius.pill,
    backgroundColor: withOpacity(sunColors.halo, 0.2),
  },
  disc: { width: DIAMETER, height: DIAMETER, borderRadius: radius.pill },
});
