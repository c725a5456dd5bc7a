import { BehaviorChips } from './BehaviorChips';
import { PanelSection, type PanelProps } from './PanelSection';
import { FakeBiometrics } from '../fakes/biometrics';

export function BiometricsSection({ services: { biometrics } }: PanelProps) {
  if (!(biometrics instanceof FakeBiometrics)) return null;
  return (
    <PanelSection title="App lock prompt">
      <BehaviorChips fake={biometrics} behaviors={['authenticated', 'rejected', 'unavailable']} />
    </PanelSection>
  );
}
