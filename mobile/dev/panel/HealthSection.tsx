import { Chip } from '@/components/ui/Chip';

import { BehaviorChips } from './BehaviorChips';
import { PanelSection, type PanelProps } from './PanelSection';
import { HEALTH_BEHAVIORS } from '../fakes/health';

export function HealthSection({ services, restartApp }: PanelProps) {
  function deleteNewestSamples(): void {
    Object.assign(services.health, { isNewestSampleDeleted: true });
    restartApp();
  }

  return (
    <PanelSection title="Health app">
      <BehaviorChips fake={services.health} behaviors={HEALTH_BEHAVIORS} onChange={restartApp} />
      <Chip label="Delete newest weight and run" onPress={deleteNewestSamples} />
    </PanelSection>
  );
}
