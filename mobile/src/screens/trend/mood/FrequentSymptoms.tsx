import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { countSymptoms, type MoodDay } from '@/domain/mood/mood';
import { useToneColor } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { TREND_METRICS } from '../trendMetrics';

const MAX_SHOWN_COUNT = 5;

/** A bar for each of the most frequent symptoms, which shows its share of `days`. */
export function FrequentSymptoms({ days }: { days: MoodDay[] }) {
  const { t } = useTranslation();
  const color = useToneColor(TREND_METRICS.mood.area);
  const counts = countSymptoms(days).slice(0, MAX_SHOWN_COUNT);
  if (counts.length === 0) return null;
  return (
    <Section title={t('mood.frequentSymptoms')}>
      <Column gap="md" style={styles.rows}>
        {counts.map(({ symptom, dayCount }) => (
          <Column key={symptom} gap="xs" accessible>
            <Row gap="sm" justify="space-between" wrap>
              <Text>{t(`mood.symptoms.${symptom}`)}</Text>
              <Text weight="semibold">{t('cycle.days', { count: dayCount })}</Text>
            </Row>
            <ProgressBar progress={dayCount / days.length} color={color} />
          </Column>
        ))}
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ rows: { paddingVertical: spacing.sm } });
