import { useState } from 'react';

import { Chip } from '@/components/ui/Chip';

interface BehaviorChipsProps<Behavior> {
  fake: { behavior: Behavior };
  behaviors: readonly Behavior[];
  onChange?(): void;
}

function convertToSentenceCase(camelCaseName: string): string {
  const words = camelCaseName.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Chooses how a fake answers. */
export function BehaviorChips<Behavior extends string>(props: BehaviorChipsProps<Behavior>) {
  const [selectedBehavior, setSelectedBehavior] = useState(props.fake.behavior);

  function selectBehavior(behavior: Behavior): void {
    Object.assign(props.fake, { behavior });
    setSelectedBehavior(behavior);
    props.onChange?.();
  }

  return props.behaviors.map((behavior) => (
    <Chip
      key={behavior}
      label={convertToSentenceCase(behavior)}
      isSelected={behavior === selectedBehavior}
      onPress={() => selectBehavior(behavior)}
    />
  ));
}
