import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import type { LegalSection } from './documents';

export function LegalSectionCard({ textKey, icon, area, citations }: LegalSection) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon={icon} area={area} />
        <Column grow>
          <Text variant="heading" role="heading">
            {t(`${textKey}.title`)}
          </Text>
        </Column>
      </Row>
      <Text selectable>{t(`${textKey}.body`)}</Text>
      {citations?.map(({ reference, url }) => (
        <Touchable key={url} role="link" onPress={() => void Linking.openURL(url)}>
          <Row gap="md">
            <Column grow>
              <Text variant="caption" tone="textMuted">
                {reference}
              </Text>
            </Column>
            <Icon name="open-in-new" size="sm" tone={area} />
          </Row>
        </Touchable>
      ))}
    </Card>
  );
}
