import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MetricProps } from '@/components/ui/Metric';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Stack';
import { useOpenPaywall } from '@/hooks/useFeature';
import { typography } from '@/theme/tokens';

import { RECORD_APPEARANCES } from '../entries/recordAppearances';
import { ProMaxBadge } from '../upgrade/ProMaxBadge';

/** A metric that opens the Fasting screen. */
export function FastingTileFrame(props: MetricProps & { caption: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MetricTile
      {...RECORD_APPEARANCES.fasts}
      label={t('entries.types.fasts')}
      onPress={() => navigation.navigate('Fasting')}
      {...props}
    />
  );
}

export function LockedFastingTile() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <MetricTile
      {...RECORD_APPEARANCES.fasts}
      label={t('entries.types.fasts')}
      caption={t('fasting.summary.lockedCaption')}
      onPress={openPaywall}
    >
      <Row style={styles.badge}>
        <ProMaxBadge />
      </Row>
    </MetricTile>
  );
}

const styles = StyleSheet.create({ badge: { minHeight: typography.metric.lineHeight } });
