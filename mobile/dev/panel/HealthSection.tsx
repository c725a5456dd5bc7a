import { BehaviorChips } from './BehaviorChips';
import { PanelSection, type PanelProps } from './PanelSection';
import { HEALTH_BEHAVIORS } from '../fakes/health';

export function HealthSection({ services, restartApp }: PanelProps) {
  return (
    <PanelSection title="Health app">
      <BehaviorChips fake={services.health} behaviors={HEALTH_BEHAVIORS} onChange={restartApp} />
    </PanelSection>
  );
}
