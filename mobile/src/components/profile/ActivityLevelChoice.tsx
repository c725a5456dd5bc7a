import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Stack';

import { ChoiceCard } from './ChoiceCard';
import type { ChoiceProps } from './choiceProps';

const OPTIONS = [
  { level: 'sedentary', icon: 'sofa-single-outline' },
  { level: 'light', icon: 'walk' },
  { level: 'moderate', icon: 'bike' },
  { level: 'high', icon: 'weight-lifter' },
] as const;

export function ActivityLevelChoice({ value, onChange }: ChoiceProps<Schemas['ActivityLevel']>) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('profile.fields.activityLevel')}>
      {OPTIONS.map(({ level, icon }) => (
        <ChoiceCard
          key={level}
          role="radio"
          layout="row"
          area="coach"
          picture={<IconBadge icon={icon} area="coach" size="md" />}
          label={t(`profile.activityLevel.${level}`)}
          hint={t(`profile.activityHint.${level}`)}
          isSelected={level === value}
          onPress={() => onChange(level)}
        />
      ))}
    </Column>
  );
}
