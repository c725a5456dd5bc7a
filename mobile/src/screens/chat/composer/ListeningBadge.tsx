import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Badge } from '@/components/ui/Badge';
import { usePulseStyle } from '@/components/ui/usePulseStyle';

export function ListeningBadge() {
  const { t } = useTranslation();
  return (
    <Animated.View role="status" style={[styles.badge, usePulseStyle()]}>
      <Badge icon="waveform" area="coach" label={t('media.listening')} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
