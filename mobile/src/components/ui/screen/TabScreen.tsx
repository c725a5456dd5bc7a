import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import type { Area } from '@/theme/palettes';
import { useTheme, withOpacity } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { SyncNotice } from '../../sync/SyncNotice';
import { useToastAnchor } from '../overlays/toastAnchors';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { ScreenBackground } from './ScreenBackground';

interface TabScreenProps {
  area: Area;
  title: string;
  /** Replaces the title. */
  headline?: ReactNode;
  headerAccessory?: ReactNode;
  /** Stays below the title while the content scrolls. */
  pinnedControl?: ReactNode;
  /** A change scrolls back to the top. */
  contentKey?: string;
  children: ReactNode;
}

/** A tab's screen: a large title above content that scrolls clear of the tab bar. */
export function TabScreen(props: TabScreenProps) {
  const { area, title, headerAccessory, pinnedControl, contentKey, children } = props;
  const { background } = useTheme().colors;
  const { clearance } = useTabBarLayout();
  const paddingBottom = clearance + spacing.lg;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useToastAnchor(
    { layer: 'screen', height: clearance, keyboardOverlap: clearance },
    useIsFocused(),
  );
  return (
    <ScreenBackground area={area}>
      <Row justify="space-between" wrap style={styles.header}>
        {props.headline ?? (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
        {headerAccessory}
      </Row>
      {pinnedControl && <Column style={styles.pinnedControl}>{pinnedControl}</Column>}
      <SyncNotice />
      <ScrollView
        ref={scrollRef}
        key={contentKey}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      <LinearGradient
        colors={[withOpacity(background, 0), background, background]}
        style={[styles.tabBarFade, { height: clearance }]}
      />
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingHorizontal: spacing.lg, alignContent: 'center' },
  pinnedControl: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  tabBarFade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
