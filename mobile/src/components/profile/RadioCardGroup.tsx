import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Stack';
import type { Area } from '@/theme/palettes';

import { ChoiceCard } from './ChoiceCard';
import type { ChoiceProps } from './choiceProps';

interface RadioCardGroupProps<Value> extends ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; icon: IconName; area?: Area; label: string; hint?: string }[];
}

/** One full-width card for each of `options`, of which at most one is selected. */
export function RadioCardGroup<Value extends string>(props: RadioCardGroupProps<Value>) {
  return (
    <Column gap="md" role="radiogroup" aria-label={props.label}>
      {props.options.map(({ value, icon, area = 'coach', label, hint }) => (
        <ChoiceCard
          key={value}
          role="radio"
          layout="row"
          area={area}
          picture={<IconBadge icon={icon} area={area} size="md" />}
          label={label}
          hint={hint}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Column>
  );
}
