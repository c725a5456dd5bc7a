import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/tokens';

import { RECORD_APPEARANCES } from '../entries/recordAppearances';

interface QuickAddTileProps {
  collection: keyof typeof RECORD_APPEARANCES;
  isLocked?: boolean;
  onPress(): void;
}

export function QuickAddTile({ collection, isLocked, onPress }: QuickAddTileProps) {
  const { t } = useTranslation();
  const { area, icon } = RECORD_APPEARANCES[collection];
  return (
    <Touchable
      accessibilityHint={isLocked ? t('common.requiresProMax') : undefined}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <Card area={area} style={styles.card}>
        <IconBadge icon={icon} area={area} size="md" />
        <Row gap="xs" justify="center" wrap>
          <Text weight="semibold" align="center">
            {t(`entries.types.${collection}`)}
          </Text>
          {isLocked && <Icon name="lock" size="xs" />}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  card: { flexGrow: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
