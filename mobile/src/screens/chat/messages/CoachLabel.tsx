import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** Marks a message that the coach sent without being asked. */
export function CoachLabel({ createdAt }: { createdAt: string }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  return (
    <Row gap="sm" wrap>
      <Badge area="coach" icon="hand-heart-outline" label={t('chat.fromCoach')} />
      <Text variant="caption" tone="textMuted">
        {formatTime(createdAt)}
      </Text>
    </Row>
  );
}
