import { useHealthConnectionState } from '@/components/health/useHealthConnection';
import { Section } from '@/components/ui/Section';
import { useImportedHealthDays } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';
import { HealthRow } from '@/screens/health/HealthRow';

/** Offers the health connection until steps or sleep arrive, and points to it when it fails. */
export function HealthPrompt() {
  const { status } = useHealthConnectionState();
  const hasImportedDays = useImportedHealthDays().length > 0;
  const tracking = useTracking();
  if (!tracking.steps && !tracking.sleep) return null;
  if (status === 'connected' || (status === 'disconnected' && hasImportedDays)) return null;
  return (
    <Section>
      <HealthRow />
    </Section>
  );
}
