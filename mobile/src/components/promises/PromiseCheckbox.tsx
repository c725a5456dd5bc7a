import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { LocalDate } from '@/domain/dates';
import { isPromiseDone, type DailyPromise } from '@/domain/promises';
import { usePromiseChecks } from '@/hooks/usePromiseChecks';
import { useTheme } from '@/theme/theme';
import { durations, radius, sizes, spacing } from '@/theme/tokens';

import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';

interface PromiseCheckboxProps {
  promise: DailyPromise;
  date: LocalDate;
  hasMission: boolean;
}

export function PromiseCheckbox({ promise, date, hasMission }: PromiseCheckboxProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { checks, completePromise, uncheckPromise } = usePromiseChecks();
  const isDone = isPromiseDone(promise.id, checks, date);
  const markStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isDone ? 1 : 0, { duration: durations.fast }) }],
  }));

  function toggleCheck(): void {
    if (isDone) void uncheckPromise(promise, date);
    else if (hasMission) navigation.navigate('Mission', { promiseId: promise.id, date });
    else void completePromise(promise, date);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={promise.title}
      aria-checked={isDone}
      accessibilityHint={hasMission && !isDone ? t('promises.opensMission') : undefined}
      onPress={toggleCheck}
      style={styles.target}
    >
      <Column style={[styles.circle, styles.outline, { borderColor: colors.textMuted }]} />
      <Animated.View style={[styles.circle, { backgroundColor: colors.area.goal }, markStyle]}>
        <Icon name="check" size="sm" tone="onAccent" />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', marginLeft: -spacing.sm },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.icon.lg,
    height: sizes.icon.lg,
    borderRadius: radius.pill,
  },
  outline: { borderWidth: sizes.border },
});
