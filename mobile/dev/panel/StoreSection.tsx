import { Chip } from '@/components/ui/Chip';

import { BehaviorChips } from './BehaviorChips';
import { PanelSection, type PanelProps } from './PanelSection';
import { STORE_BEHAVIORS } from '../fakes/billing';

export function StoreSection({ services: { billing } }: PanelProps) {
  return (
    <PanelSection title="Store">
      <BehaviorChips fake={billing} behaviors={STORE_BEHAVIORS} />
      <Chip icon="autorenew" label="Approve or renew" onPress={() => billing.chargeNextPeriod()} />
      <Chip
        icon="account-plus-outline"
        label="New store account"
        onPress={() => billing.resetStoreAccount()}
      />
    </PanelSection>
  );
}
