import { BehaviorChips } from './BehaviorChips';
import { PanelSection, type PanelProps } from './PanelSection';
import { APPLE_BEHAVIORS } from '../fakes/appleSignIn';

export function AppleSignInSection({ services: { appleSignIn }, restartApp }: PanelProps) {
  return (
    <PanelSection title="Sign in with Apple">
      <BehaviorChips fake={appleSignIn} behaviors={APPLE_BEHAVIORS} onChange={restartApp} />
    </PanelSection>
  );
}
