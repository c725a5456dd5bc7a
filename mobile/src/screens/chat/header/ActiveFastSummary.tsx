import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { useFastProgress } from '@/components/fasting/useFasting';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Fast } from '@/domain/fasting/fasting';
import { useFormat } from '@/hooks/useFormat';
import { useToneColor } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

export function ActiveFastSummary({ fast }: { fast: Fast }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const navigation = useNavigation();
  const color = useToneColor('fasting');
  const { stage, remainingMs, ratio } = useFastProgress(fast);
  const duration = formatDuration(Math.ceil(remainingMs / millisecondsInMinute));
  const textsByStage = {
    fasting: t('fasting.summary.timeLeft', { duration }),
    goalReached: t('fasting.timer.goalReached'),
    overdue: t('fasting.overdue.title'),
  };
  return (
    <Touchable onPress={() => navigation.navigate('Fasting')} style={styles.summary}>
      <Row gap="sm" wrap>
        <Icon name={RECORD_APPEARANCES.fasts.icon} size="sm" tone="fasting" />
        <Text variant="label">{t('entries.types.fasts')}</Text>
        <Column grow>
          <ProgressBar progress={ratio} color={color} />
        </Column>
        <Text variant="caption" weight="medium" tone="textMuted">
          {textsByStage[stage]}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ summary: { marginTop: -spacing.sm } });
