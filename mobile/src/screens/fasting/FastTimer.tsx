import { millisecondsInSecond, secondsInMinute, minutesInHour } from 'date-fns/constants';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { useTranslation } from 'react-i18next';

import { getFastProgress, type Fast } from '@/domain/fasting/fasting';
import { useNow } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { FastRing } from './FastRing';

/** The ring advances in this many steps, so that it does not animate on every tick. */
const RING_STEP_COUNT = 500;

/** Returns H:MM:SS. */
function formatClock(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / millisecondsInSecond);
  const totalMinutes = Math.floor(totalSeconds / secondsInMinute);
  const minutesAndSeconds = [totalMinutes % minutesInHour, totalSeconds % secondsInMinute];
  const paddedParts = minutesAndSeconds.map((part) => String(part).padStart(2, '0'));
  return [Math.floor(totalMinutes / minutesInHour), ...paddedParts].join(':');
}

/** The only component of the screen that re-renders every second. */
export function FastTimer({ fast }: { fast: Fast }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const now = useNow(millisecondsInSecond);
  const { stage, elapsedMs, remainingMs, ratio } = getFastProgress(fast, now);

  if (stage !== 'fasting') {
    return (
      <FastRing
        progress={1}
        label={t('fasting.timer.timeFasted')}
        value={formatClock(elapsedMs)}
        detail={t(`fasting.timer.${stage}`)}
        detailIcon={stage === 'goalReached' ? 'check' : undefined}
      />
    );
  }
  return (
    <FastRing
      progress={Math.ceil(ratio * RING_STEP_COUNT) / RING_STEP_COUNT}
      label={t('fasting.timer.timeLeft')}
      value={formatClock(remainingMs)}
      detail={t('fasting.timer.progress', {
        percent: Math.floor(ratio * 100),
        duration: formatDuration(millisecondsToMinutes(elapsedMs)),
      })}
    />
  );
}
