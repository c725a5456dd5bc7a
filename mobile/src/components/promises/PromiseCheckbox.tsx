import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalDate } from '@/domain/dates';
import { isPromiseDone, type DailyPromise } from '@/domain/promises/promises';
import { spacing } from '@/theme/tokens';

import { usePromiseChecks } from './usePromiseChecks';

interface PromiseCheckboxProps {
  promise: DailyPromise;
  date: LocalDate;
  hasMission: boolean;
}

export function PromiseCheckbox({ promise, date, hasMission }: PromiseCheckboxProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { checks, completePromise, uncheckPromise } = usePromiseChecks();
  const isDone = isPromiseDone(promise.id, checks, date);

  function toggleCheck(): void {
    if (isDone) void uncheckPromise(promise, date);
    else if (hasMission) navigation.navigate('Mission', { promiseId: promise.id, date });
    else void completePromise(promise, date);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={promise.title}
      aria-checked={isDone}
      accessibilityHint={hasMission && !isDone ? t('promises.opensMission') : undefined}
      onPress={toggleCheck}
      style={styles.target}
    >
      <CheckCircle isChecked={isDone} area="goal" />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { alignItems: 'center', marginLeft: -spacing.sm } });
