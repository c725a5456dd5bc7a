import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const TERMS = [
  { name: 'sentData', icon: 'creation', area: 'coach' },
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
            <Text>{t(`consent.${name}`)}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
