import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { useAnimatedProgress } from '@/components/ui/useAnimatedProgress';
import { skies } from '@/theme/skies';
import { useTheme } from '@/theme/theme';

import { Hills } from './Hills';
import { Birds, Clouds, Stars } from './SkyDetails';
import { Sun } from './Sun';

/** Fills its parent. `progress`, from 0 to 1, raises the sun and turns dawn into day. */
export function SunriseScene({ progress, treeCount }: { progress: number; treeCount: number }) {
  const { dawn, day } = skies[useTheme().colorScheme];
  const animatedProgress = useAnimatedProgress(progress);
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <LinearGradient colors={dawn.gradient} style={StyleSheet.absoluteFill} />
      <Layer progress={animatedProgress} hiddenAt={0.1} visibleAt={0.7}>
        <LinearGradient colors={day.gradient} style={StyleSheet.absoluteFill} />
      </Layer>
      <Layer progress={animatedProgress} hiddenAt={0.35} visibleAt={0}>
        <Stars />
      </Layer>
      <Sun progress={animatedProgress} />
      <Layer progress={animatedProgress} hiddenAt={0.3} visibleAt={0.8}>
        <Clouds />
      </Layer>
      <Layer progress={animatedProgress} hiddenAt={0.95} visibleAt={1}>
        <Birds />
      </Layer>
      <View style={StyleSheet.absoluteFill}>
        <Hills sky={dawn} treeCount={treeCount} />
      </View>
      <Layer progress={animatedProgress} hiddenAt={0} visibleAt={0.4}>
        <Hills sky={day} treeCount={treeCount} />
      </Layer>
    </View>
  );
}

interface LayerProps {
  progress: SharedValue<number>;
  hiddenAt: number;
  visibleAt: number;
  children: ReactNode;
}

/** Fades between two values of `progress`. */
function Layer({ progress, hiddenAt, visibleAt, children }: LayerProps) {
  const fadeStyle = useAnimatedStyle(() => {
    const share = (progress.get() - hiddenAt) / (visibleAt - hiddenAt);
    return { opacity: interpolate(share, [0, 1], [0, 1], Extrapolation.CLAMP) };
  });
  return <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>{children}</Animated.View>;
}
