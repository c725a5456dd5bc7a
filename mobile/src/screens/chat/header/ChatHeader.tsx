import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useActiveFast } from '@/components/fasting/useFasting';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { getTrackColor, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { ActiveFastSummary } from './ActiveFastSummary';
import { TodaySummary } from './TodaySummary';

export function ChatHeader() {
  const { t } = useTranslation();
  const borderBottomColor = getTrackColor(useTheme().colors);
  const activeFast = useActiveFast();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <Column style={[styles.header, { borderBottomColor }]}>
      <Row gap="xs" justify="space-between" style={styles.row}>
        <View accessible role="heading" aria-label={t('common.appName')}>
          <Logo size="sm" />
        </View>
        <TodaySummary />
      </Row>
      {activeFast && !isKeyboardVisible && <ActiveFastSummary fast={activeFast} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, borderBottomWidth: sizes.border },
  row: { minHeight: sizes.control + spacing.xs },
});
