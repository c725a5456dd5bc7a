import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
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

/** The header does not scroll, so its text grows less than the same metrics do in Stats. */
const MAX_FONT_SCALE = 1.2;

/** Today's energy, protein and water against their targets. A press opens Stats. */
export function TodayRings() {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormat();
  const navigation = useNavigation();
  const isSmallWindow = useIsSmallWindow();
  const totals = useDayTotals(useToday());
  const targets = useAccount((account) => account.targets);
  const remainingKcal = targets.calorieTarget - totals.kcalIn;
  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Stats' })}
      style={styles.shrink}
    >
      <Row gap={isSmallWindow ? 'xs' : 'md'}>
        <MetricRing
          {...RECORD_APPEARANCES.meals}
          progress={totals.kcalIn / targets.calorieTarget}
          value={formatNumber(Math.abs(remainingKcal))}
          label={t(remainingKcal < 0 ? 'chat.kcalOver' : 'chat.kcalLeft')}
        />
        <MetricRing
          icon="food-drumstick-outline"
          area="workout"
          progress={totals.proteinG / targets.proteinG}
          value={formatGrams(totals.proteinG)}
          label={t('chat.protein')}
        />
        <MetricRing
          {...RECORD_APPEARANCES.water}
          progress={totals.glasses / targets.waterTargetGlasses}
          value={`${totals.glasses} / ${targets.waterTargetGlasses}`}
          label={t('units.glasses', { count: targets.waterTargetGlasses })}
        />
      </Row>
    </Touchable>
  );
}

interface MetricRingProps {
  icon: IconName;
  area: Area;
  progress: number;
  value: string;
  label: string;
}

function MetricRing({ icon, area, progress, value, label }: MetricRingProps) {
  const isSmallWindow = useIsSmallWindow();
  return (
    <Row gap={isSmallWindow ? 'xs' : 'sm'} style={styles.shrink}>
      <ProgressRing progress={progress} area={area} size={isSmallWindow ? 'xs' : 'sm'}>
        <Icon name={icon} size="xs" tone={area} />
      </ProgressRing>
      <Column style={styles.shrink}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value}
        </Text>
        <Text
          variant="caption"
          tone="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
