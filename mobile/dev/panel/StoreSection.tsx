import { Chip } from '@/components/Chip';

import { BehaviorChips } from './BehaviorChips';
import { PanelSection, type PanelProps } from './PanelSection';
import { APPLE_BEHAVIORS } from '../fakes/appleSignIn';
import { STORE_BEHAVIORS } from '../fakes/billing';

export function StoreSection({ services: { appleSignIn, billing }, restartApp }: PanelProps) {
  return (
    <>
      <PanelSection title="Store">
        <BehaviorChips fake={billing} behaviors={STORE_BEHAVIORS} />
        <Chip label="Approve or renew" onPress={() => billing.chargeNextPeriod()} />
        <Chip label="New store account" onPress={() => billing.resetStoreAccount()} />
      </PanelSection>
      <PanelSection title="Sign in with Apple">
        <BehaviorChips fake={appleSignIn} behaviors={APPLE_BEHAVIORS} onChange={restartApp} />
      </PanelSection>
    </>
  );
}
