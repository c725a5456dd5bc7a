import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createSum, SUM_COUNT } from '@/domain/promises/missions';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { Keypad } from './Keypad';

const MAX_ANSWER_LENGTH = 2;

export function MathMission({ onSuccess }: { onSuccess(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [sum, setSum] = useState(() => createSum(Math.random));
  const [solvedCount, setSolvedCount] = useState(0);
  const [answer, setAnswer] = useState('');
  const [wasWrong, setWasWrong] = useState(false);

  function changeAnswer(nextAnswer: string): void {
    setWasWrong(false);
    setAnswer(nextAnswer.slice(0, MAX_ANSWER_LENGTH));
  }

  function rejectAnswer(): void {
    haptics.playWarning();
    AccessibilityInfo.announceForAccessibility(t('missions.math.wrong'));
    setWasWrong(true);
    setAnswer('');
  }

  function submitAnswer(): void {
    if (answer === '') return;
    if (Number(answer) !== sum.left + sum.right) return rejectAnswer();
    if (solvedCount + 1 === SUM_COUNT) return onSuccess();
    haptics.playTap();
    setSolvedCount(solvedCount + 1);
    setSum(createSum(Math.random));
    setAnswer('');
  }

  return (
    <>
      <Card area="goal" style={styles.card}>
        <Row gap="sm">
          {Array.from({ length: SUM_COUNT }, (_, index) => (
            <Column key={index} grow>
              <ProgressBar progress={index < solvedCount ? 1 : 0} color={colors.area.goal} />
            </Column>
          ))}
        </Row>
        <Text variant="caption" align="center" tone={wasWrong ? 'danger' : 'textMuted'}>
          {wasWrong
            ? t('missions.math.wrong')
            : t('missions.math.progress', { number: solvedCount + 1, total: SUM_COUNT })}
        </Text>
        <Row justify="center" gap="sm" wrap aria-live="polite">
          <Text variant="equation">{`${sum.left} + ${sum.right} =`}</Text>
          <Column
            style={[
              styles.answer,
              { borderColor: wasWrong ? colors.area.danger : colors.area.goal },
            ]}
          >
            <Text variant="equation" tone="goal" align="center">
              {answer}
            </Text>
          </Column>
        </Row>
      </Card>
      <Keypad
        onDigit={(digit) => changeAnswer(answer + digit)}
        onErase={() => changeAnswer(answer.slice(0, -1))}
        onSubmit={submitAnswer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  answer: {
    alignSelf: 'stretch',
    minWidth: sizes.control,
    borderBottomWidth: sizes.selectedBorder,
  },
});
