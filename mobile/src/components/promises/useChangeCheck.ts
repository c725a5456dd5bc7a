import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/dates';
import type { CheckState, DayStatus } from '@/domain/promises/checks';
import type { DailyPromise } from '@/domain/promises/promises';
import { showToast } from '@/stores/overlays';

import { useMissionState } from './useMissionState';
import { useSaveCheck } from './usePromiseChecks';

/** Returns the action of a control that sets the state of `date`. Only its mission completes one. */
export function useChangeCheck(promise: DailyPromise, date: LocalDate, status: DayStatus) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCheck = useSaveCheck();
  const missionState = useMissionState(promise, date);

  return async (state: CheckState): Promise<void> => {
    if (state === status) return;
    if (state === 'done' && missionState === 'open') {
      return navigation.navigate('Mission', { promiseId: promise.id, date });
    }
    // A solved mission of a past date cannot be cleared either, as that could not be undone.
    if (missionState === 'expired' && (state === 'done' || status === 'done')) {
      return showToast({ message: t('errors.mission_expired') });
    }
    await saveCheck(promise, date, state);
  };
}
