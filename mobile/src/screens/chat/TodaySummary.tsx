import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { useActiveFast } from '@/components/fasting/useFasting';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useDayTotals } from '@/hooks/useRecords';
import type { Area } from '@/theme/palettes';
import { shadows } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { ActiveFastSummary } from './ActiveFastSummary';

/** The WHO's 150 minutes a week, over five days. */
const ACTIVE_MINUTES_TARGET = 30;
/** The summary does not scroll, so its text grows less than the same metrics do in Stats. */
const MAX_FONT_SCALE = 1.2;
/** The summary covers the top edge of the list by this height, so messages scroll under it. */
export const SUMMARY_OVERLAP = radius.bubble;

export function TodaySummary() {
  const activeFast = useActiveFast();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isSmallWindow = useIsSmallWindow();
  // The summary and the keyboard together would leave no room for messages.
  if (isKeyboardVisible && isSmallWindow) return null;
  return (
    <Column style={styles.summary}>
      <TotalsSummary />
      {activeFast && <ActiveFastSummary fast={activeFast} />}
    </Column>
  );
}

function TotalsSummary() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const totals = useDayTotals(useToday());
  const targets = useAccount((account) => account.targets);
  return (
    <Touchable onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}>
      <Card style={styles.card}>
        <Row gap="xs" justify="space-between" wrap>
          <SummaryRing
            {...RECORD_APPEARANCES.meals}
            progress={totals.kcalIn / targets.calorieTarget}
            value={formatNumber(totals.kcalIn)}
            label={t('chat.kcalIn')}
          />
          <SummaryRing
            {...RECORD_APPEARANCES.water}
            progress={totals.glasses / targets.waterTargetGlasses}
            value={`${totals.glasses} / ${targets.waterTargetGlasses}`}
            label={t('units.glasses', { count: targets.waterTargetGlasses })}
          />
          <SummaryRing
            {...RECORD_APPEARANCES.workouts}
            progress={totals.workoutMinutes / ACTIVE_MINUTES_TARGET}
            value={formatNumber(totals.workoutMinutes)}
            label={t('chat.minutes')}
          />
        </Row>
      </Card>
    </Touchable>
  );
}

interface SummaryRingProps {
  icon: IconName;
  area: Area;
  progress: number;
  value: string;
  label: string;
}

function SummaryRing({ icon, area, progress, value, label }: SummaryRingProps) {
  const isSmallWindow = useIsSmallWindow();
  return (
    <Row gap={isSmallWindow ? 'xs' : 'sm'}>
      <ProgressRing progress={progress} area={area} size={isSmallWindow ? 'xs' : 'sm'}>
        <Icon name={icon} size="xs" tone={area} />
      </ProgressRing>
      <Column>
        <Text weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
        <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: {
    zIndex: 1,
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: -SUMMARY_OVERLAP,
  },
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
    boxShadow: shadows.soft,
  },
});
