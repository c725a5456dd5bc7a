import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Row } from '@/components/ui/Stack';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

import { BodyFigure } from './BodyFigure';
import { ChoiceCard } from './ChoiceCard';
import type { ChoiceProps } from './choiceProps';

const BODY_TYPES = ['slim', 'average', 'athletic', 'full'] as const;
const REGULAR_FIGURE_HEIGHT = 184;
const SMALL_FIGURE_HEIGHT = 96;

export function BodyTypeChoice({ value, onChange }: ChoiceProps<Schemas['BodyType']>) {
  const { t } = useTranslation();
  const figureHeight = useIsSmallWindow() ? SMALL_FIGURE_HEIGHT : REGULAR_FIGURE_HEIGHT;
  return (
    <Row gap="md" align="stretch" wrap role="radiogroup" aria-label={t('profile.fields.bodyType')}>
      {BODY_TYPES.map((bodyType) => (
        <ChoiceCard
          key={bodyType}
          role="radio"
          layout="tile"
          area="coach"
          picture={<BodyFigure bodyType={bodyType} height={figureHeight} />}
          label={t(`profile.bodyType.${bodyType}`)}
          isSelected={bodyType === value}
          onPress={() => onChange(bodyType)}
        />
      ))}
    </Row>
  );
}
