import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BADGE_APPEARANCES } from '@/components/badges/badgeAppearances';
import { BadgeMedal } from '@/components/badges/BadgeMedal';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Badge } from '@/domain/badges/badges';
import { spacing } from '@/theme/tokens';

export function UnearnedBadgeRow({ badge }: { badge: Badge }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" accessible style={styles.row}>
      <BadgeMedal badge={badge} />
      <Column grow gap="xxs">
        <Text weight="semibold">{t(`badges.names.${badge.name}`)}</Text>
        <Text variant="caption" tone="textMuted">
          {t(`badges.rules.${badge.name}`, { target: badge.target })}
        </Text>
      </Column>
      <Text variant="label" tone={BADGE_APPEARANCES[badge.name].area}>
        {t('badges.progress', { value: badge.progress, total: badge.target })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
