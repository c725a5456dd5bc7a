import { useTranslation } from 'react-i18next';

import { Legend } from '@/components/charts/Legend';
import type { Phase } from '@/domain/cycle/cycle';
import type { Area } from '@/theme/palettes';

export const PHASE_AREAS: Record<Phase, Area> = {
  menstrual: 'cycle',
  follicular: 'water',
  ovulatory: 'goal',
  luteal: 'profile',
  between: 'profile',
};

/** Names the ring's colours. Hidden from a screen reader, which announces the current phase. */
export function PhaseLegend({ phases }: { phases: readonly Phase[] }) {
  const { t } = useTranslation();
  const items = phases.map((phase) => ({
    label: t(`cycle.shortPhases.${phase}`),
    area: PHASE_AREAS[phase],
  }));
  return <Legend items={items} wrap />;
}
