import { Chip } from '@/components/ui/Chip';
import { QUICK_ACTION_NAMES } from '@/services/quickActions/quickActions';

import { PanelSection, type PanelProps } from './PanelSection';

export function QuickActionSection({ services }: PanelProps) {
  return (
    <PanelSection title="Quick action or link">
      {QUICK_ACTION_NAMES.map((name) => (
        <Chip
          key={name}
          label={`haru://add/${name}`}
          onPress={() => services.quickActions.requestAction(name)}
        />
      ))}
    </PanelSection>
  );
}
