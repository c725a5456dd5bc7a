import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { useHasUnclaimedBadge } from '@/components/badges/useBadges';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { useIsLatestReportUnread } from '@/components/reports/useReports';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { useServices } from '@/services/services';
import type { Area } from '@/theme/palettes';
import { getTint, shadows, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import type { TabParams } from './routes';

const TAB_APPEARANCES: Record<keyof TabParams, { icon: IconName; area: Area }> = {
  Chat: { icon: 'chat-outline', area: 'coach' },
  Stats: { icon: 'chart-box-outline', area: 'meal' },
  Habits: { icon: 'checkbox-marked-circle-outline', area: 'goal' },
  Profile: { icon: 'account-circle-outline', area: 'profile' },
};
/** iOS has no trait for `tab` or `tablist`: VoiceOver reads the children of a `tabbar` as tabs. */
const BAR_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
/** In a narrower window, the longest label fits only at its regular size. */
const MIN_SCALED_LABEL_WINDOW_WIDTH = 375;
const MAX_LABEL_SCALE = 1.2;
const LEADING_TABS = ['Chat', 'Stats'] as const;
const TRAILING_TABS = ['Habits', 'Profile'] as const;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { bottomOffset } = useTabBarLayout();
  const profileNewsLabel = useProfileNewsLabel();
  const isNarrow = useWindowDimensions().width < MIN_SCALED_LABEL_WINDOW_WIDTH;
  const maxLabelScale = isNarrow ? 1 : MAX_LABEL_SCALE;

  /** The screen of the selected tab scrolls to its top on `tabPress`, and Chat to its newest message. */
  function selectTab(name: keyof TabParams): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  function renderTab(name: keyof TabParams) {
    const { icon, area } = TAB_APPEARANCES[name];
    const isSelected = state.routes[state.index]?.name === name;
    const tone = isSelected ? area : 'textMuted';
    const label = t(`common.tabs.${name}`);
    const newsLabel = name === 'Profile' ? profileNewsLabel : null;
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={newsLabel ?? label}
        aria-selected={isSelected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => selectTab(name)}
        style={[styles.tab, isSelected && { backgroundColor: getTint(area, 'soft') }]}
      >
        <View>
          <Icon name={icon} tone={tone} />
          {newsLabel !== null && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
        </View>
        <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={maxLabelScale}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row
      {...BAR_ROLE}
      collapsable={false}
      style={[
        styles.bar,
        { bottom: bottomOffset, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {LEADING_TABS.map(renderTab)}
      <Touchable
        aria-label={t('quickAdd.title')}
        onPress={() => {
          haptics.playTap();
          openQuickAdd();
        }}
        style={[styles.addButton, { backgroundColor: colors.accent }]}
      >
        <Icon name="plus" size="lg" tone="onAccent" />
      </Touchable>
      {TRAILING_TABS.map(renderTab)}
    </Row>
  );
}

/** Returns the Profile tab's screen-reader label while it has a dot, or else null. */
function useProfileNewsLabel(): string | null {
  const { t } = useTranslation();
  const isLatestReportUnread = useIsLatestReportUnread();
  const hasUnclaimedBadge = useHasUnclaimedBadge();
  const tab = t('common.tabs.Profile');
  if (isLatestReportUnread) return t('reports.unreadTab', { tab });
  return hasUnclaimedBadge ? t('badges.unclaimedTab', { tab }) : null;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: sizes.border,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    height: sizes.control,
    borderRadius: radius.sheet,
  },
  dot: {
    position: 'absolute',
    right: -spacing.xs,
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
  },
  addButton: {
    alignItems: 'center',
    width: sizes.control - spacing.xs,
    height: sizes.control - spacing.xs,
    marginHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
