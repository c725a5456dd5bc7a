import { addHours } from 'date-fns/addHours';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';

import { createDevApi } from '../devApi';
import { PanelSection, type PanelProps } from './PanelSection';

export function ClockSection({ services, restartApp }: PanelProps) {
  const { clock, transport } = services;

  async function setBothClocks(instant: Date | null): Promise<void> {
    const { now } = await createDevApi(transport.baseUrl).setClock(instant?.toISOString() ?? null);
    clock.setTime(now);
    restartApp();
  }

  return (
    <PanelSection title="Clock">
      <Chip label="+1 hour" onPress={() => setBothClocks(addHours(clock.getTime(), 1))} />
      <Chip label="+1 day" onPress={() => setBothClocks(addHours(clock.getTime(), 24))} />
      <Chip label="System time" onPress={() => setBothClocks(null)} />
      <Text variant="caption" tone="textMuted">
        {clock.getTime().toLocaleString('en-US', { dateStyle: 'medium', timeStyle: 'short' })}
      </Text>
    </PanelSection>
  );
}
