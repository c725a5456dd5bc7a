import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { useHealthSourceName } from '@/components/health/useHealthConnection';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';

/** Names the health app that an entry came from, and renders nothing for any other `source`. */
export function EntrySourceBadge({ source }: { source: Schemas['EntrySource'] }) {
  const { t } = useTranslation();
  const provider = useHealthSourceName(source);
  if (!provider) return null;
  return (
    <Row>
      <Badge {...HEALTH_APPEARANCES.connection} label={t('healthSamples.source', { provider })} />
    </Row>
  );
}
