import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openFastForm } from '@/components/fasting/openFastForm';
import { useFastFormat } from '@/components/fasting/useFastFormat';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getFastGoalTime, type Fast } from '@/domain/fasting/fasting';
import { spacing } from '@/theme/tokens';

export function FastTimes({ fast }: { fast: Fast }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFastFormat();
  const start = { label: t('fasting.timer.started'), time: formatDayAndTime(fast.startAt) };
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Column grow>
          <Touchable
            aria-label={t('fasting.timer.editStart', { time: start.time })}
            onPress={() => openFastForm(fast)}
          >
            <LabeledTime {...start} icon="pencil-outline" />
          </Touchable>
        </Column>
        <Column grow>
          <LabeledTime
            label={t('fasting.timer.goal')}
            time={formatDayAndTime(getFastGoalTime(fast))}
          />
        </Column>
      </Row>
    </Card>
  );
}

function LabeledTime({ label, time, icon }: { label: string; time: string; icon?: IconName }) {
  return (
    <Column align="center">
      <Row gap="xs">
        <Text variant="caption" tone="textMuted">
          {label}
        </Text>
        {icon && <Icon name={icon} size="xs" tone="fasting" />}
      </Row>
      <Text weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
        {time}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
