import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { Bubble } from '@/components/ui/Bubble';
import { MetricTile } from '@/components/ui/MetricTile';
import { Column, Row } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';

/** An illustration of what one message turns into. */
export function ChatExample() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return (
    <Column gap="md">
      <Bubble isFromUser text={t('chat.examples.waterAndRun')} />
      <Row gap="md" align="stretch">
        <MetricTile
          {...RECORD_APPEARANCES.water}
          label={t('entries.types.water')}
          value="+2"
          unit={t('units.glasses', { count: 2 })}
          caption={t('welcome.exampleWaterProgress')}
        />
        <MetricTile
          {...RECORD_APPEARANCES.workouts}
          label={t('welcome.exampleActivity')}
          value="260"
          unit={t('units.kcal')}
          caption={formatDuration(30)}
        />
      </Row>
    </Column>
  );
}
