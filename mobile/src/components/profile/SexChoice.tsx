import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Stack';

import { ChoiceCard } from './ChoiceCard';
import type { ChoiceProps } from './choiceProps';

const OPTIONS = [
  { sex: 'female', icon: 'gender-female' },
  { sex: 'male', icon: 'gender-male' },
  { sex: 'unstated', icon: 'account-outline' },
] as const;

export function SexChoice({ value, onChange }: ChoiceProps<Schemas['Sex']>) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('profile.fields.sex')}>
      {OPTIONS.map(({ sex, icon }) => (
        <ChoiceCard
          key={sex}
          role="radio"
          layout="row"
          area="coach"
          picture={<IconBadge icon={icon} area="coach" size="md" />}
          label={t(`profile.sex.${sex}`)}
          isSelected={sex === value}
          onPress={() => onChange(sex)}
        />
      ))}
    </Column>
  );
}
