import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getLocalDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useToneColor } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

/** A zero-width space. */
const LINE_BREAK_OPPORTUNITY = '\u200B';

export function IdentityCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const avatarColor = useToneColor('profile');
  const { email, createdAt, timezone, entitlement } = useAccount((account) => account);
  const name = email ?? t('profileTab.appleAccount');
  const month = formatDate(getLocalDate(createdAt, timezone), { year: 'numeric', month: 'short' });
  return (
    <Touchable
      accessibilityHint={t('profileTab.editProfile')}
      onPress={() => navigation.navigate('ProfileDetails')}
    >
      <Card area="profile">
        <Row gap="md">
          <Column
            align="center"
            justify="center"
            aria-hidden
            style={[styles.avatar, { backgroundColor: avatarColor }]}
          >
            <Text variant="subtitle" tone="onAccent" allowFontScaling={false}>
              {name.charAt(0).toUpperCase()}
            </Text>
          </Column>
          <Column grow gap="xxs">
            <Text variant="heading">{name.replace('@', `${LINE_BREAK_OPPORTUNITY}@`)}</Text>
            <Text variant="caption" tone="textMuted">
              {joinDetails([
                t(`paywall.tiers.${entitlement.tier}`),
                t('profileTab.memberSince', { month }),
              ])}
            </Text>
          </Column>
          <Icon name="chevron-right" tone="textMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  avatar: { width: sizes.badge.md, height: sizes.badge.md, borderRadius: radius.pill },
});
