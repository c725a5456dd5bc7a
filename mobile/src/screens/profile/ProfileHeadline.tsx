import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openDisplayNameForm } from '@/components/profile/DisplayNameForm';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countDaysBetween, getLocalDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { spacing } from '@/theme/tokens';

export function ProfileHeadline() {
  const { t } = useTranslation();
  const { displayName, createdAt, timezone, entitlement } = useAccount((account) => account);
  const elapsedDayCount = countDaysBetween(getLocalDate(createdAt, timezone), useCalendarDate());
  return (
    <Touchable
      accessibilityHint={t('myCoach.name.edit')}
      onPress={openDisplayNameForm}
      style={styles.headline}
    >
      <Text variant="title" role="heading" numberOfLines={1}>
        {displayName ?? t('common.tabs.Profile')}
      </Text>
      <Text variant="caption" tone="textMuted">
        {joinDetails([
          t(`paywall.tiers.${entitlement.tier}`),
          t('profileTab.daysWithHaru', { count: Math.max(1, elapsedDayCount + 1) }),
        ])}
        {!displayName && (
          <Text variant="caption" weight="semibold" tone="profile">
            {`  ${preventLineBreaks(t('myCoach.name.add'))}`}
          </Text>
        )}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headline: { flex: 1, marginRight: spacing.md, paddingBottom: spacing.sm },
});
