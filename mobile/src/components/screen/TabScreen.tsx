import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import type { Area } from '@/theme/palettes';
import { sizes, spacing } from '@/theme/tokens';

import { Row } from '../Stack';
import { SyncNotice } from '../sync/SyncNotice';
import { Text } from '../Text';
import { ScreenBackground } from './ScreenBackground';

interface TabScreenProps {
  area: Area;
  title: string;
  headerAccessory?: ReactNode;
  children: ReactNode;
}

/** A tab's screen: a large title above content that scrolls clear of the tab bar. */
export function TabScreen({ area, title, headerAccessory, children }: TabScreenProps) {
  const paddingBottom = useTabBarLayout().clearance + spacing.lg;
  return (
    <ScreenBackground area={area}>
      <Row justify="space-between" wrap style={styles.header}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {headerAccessory}
      </Row>
      <SyncNotice />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingHorizontal: spacing.lg, alignContent: 'center' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
