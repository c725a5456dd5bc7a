import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import type { SymptomCount } from '@/domain/mood/mood';
import type { Area } from '@/theme/palettes';

const MAX_SHOWN_COUNT = 4;

/** The most frequent symptoms, each with its number of days. */
export function SymptomCounts({ counts, area }: { counts: SymptomCount[]; area: Area }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      {counts.slice(0, MAX_SHOWN_COUNT).map(({ symptom, dayCount }) => (
        <Badge
          key={symptom}
          area={area}
          label={t('mood.symptomCount', { name: t(`mood.symptoms.${symptom}`), times: dayCount })}
        />
      ))}
    </Row>
  );
}
