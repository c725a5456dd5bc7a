import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getLocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useToneColor } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

export function IdentityCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const avatarColor = useToneColor('profile');
  const { email, createdAt, timezone, entitlement, profile } = useAccount((account) => account);
  const name = email ?? t('profileTab.appleAccount');
  const month = formatDate(getLocalDate(createdAt, timezone), { year: 'numeric', month: 'long' });
  return (
    <Card area="profile">
      <Row gap="md">
        <Column
          align="center"
          justify="center"
          aria-hidden
          style={[styles.avatar, { backgroundColor: avatarColor }]}
        >
          <Text variant="subtitle" tone="onAccent">
            {name.charAt(0).toUpperCase()}
          </Text>
        </Column>
        <Column grow gap="xxs">
          <Text variant="heading" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption" tone="textMuted">
            {t('profileTab.memberSince', { month })}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        <Row grow gap="sm" wrap>
          <Badge
            area="profile"
            icon="crown-outline"
            label={t(`paywall.tiers.${entitlement.tier}`)}
          />
          {profile && (
            <Badge
              area="profile"
              icon="walk"
              label={t(`profile.activityLevel.${profile.activityLevel}`)}
            />
          )}
        </Row>
        <IconButton
          icon="pencil-outline"
          label={t('profileTab.editProfile')}

          tone="profile"
          onPress={() => navigation.navigate('ProfileDetails')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.control, height: sizes.control, borderRadius: radius.pill },
});
