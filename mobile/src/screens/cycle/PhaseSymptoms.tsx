import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { openMoodForm } from '@/components/mood/MoodForm';
import { SymptomCounts } from '@/components/mood/SymptomCounts';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CyclePrediction } from '@/domain/cycle/cycle';
import { countSymptoms, selectDaysInRanges } from '@/domain/mood/mood';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'] as const;
const PHASES_WITHOUT_FERTILE_WINDOW = ['menstrual', 'between'] as const;

export function PhaseSymptoms({ prediction }: { prediction: CyclePrediction | null }) {
  const { t } = useTranslation();
  const moodDays = useRecords('moodDays');
  const ranges = prediction ? [...prediction.pastPhases, ...prediction.phases] : [];
  const phases = prediction?.ovulation ? PHASES : PHASES_WITHOUT_FERTILE_WINDOW;
  const countsByPhase = phases.map((phase) => {
    const phaseRanges = ranges.filter((range) => range.phase === phase);
    return { phase, counts: countSymptoms(selectDaysInRanges(moodDays, phaseRanges)) };
  });
  const hasSymptoms = countsByPhase.some(({ counts }) => counts.length > 0);
  return (
    <Section title={t('mood.byPhase')}>
      <ListRow
        {...RECORD_APPEARANCES.moodDays}
        title={t('mood.logMood')}
        subtitle={hasSymptoms ? undefined : t('mood.byPhaseEmpty')}
        onPress={() => openMoodForm()}
      />
      {hasSymptoms && (
        <Column gap="md" style={styles.phases}>
          {countsByPhase.map(({ phase, counts }) => (
            <Column key={phase} gap="xs" role="group" aria-label={t(`cycle.phases.${phase}`)}>
              <Text variant="label">{t(`cycle.phases.${phase}`)}</Text>
              {counts.length > 0 ? (
                <SymptomCounts counts={counts} area="cycle" />
              ) : (
                <Text variant="caption" tone="textMuted">
                  {t('mood.noSymptoms')}
                </Text>
              )}
            </Column>
          ))}
          <Text variant="caption" tone="textMuted">
            {t('mood.byPhaseBasis')}
          </Text>
        </Column>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ phases: { paddingBottom: spacing.sm } });
