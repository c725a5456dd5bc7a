import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const TERMS = [
  { name: 'sentData', icon: 'creation', area: 'coach' },
  { name: 'sentLogs', icon: 'notebook-outline', area: 'meal' },
  { name: 'control', icon: 'shield-check-outline', area: 'goal' },
  { name: 'limits', icon: 'stethoscope', area: 'water' },
] as const;

export function ConsentTerms() {
  const { t } = useTranslation();
  return (
    <Card>
      {TERMS.map(({ name, icon, area }) => (
        <Row key={name} gap="md" align="flex-start">
          <IconBadge icon={icon} area={area} />
          <Column grow>
            <Text weight="semibold">{t(`consent.${name}.title`)}</Text>
            <Text variant="label" weight="regular" tone="textMuted">
              {t(`consent.${name}.message`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
