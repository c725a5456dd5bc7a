import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useToneColor } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { TierBenefits } from './TierBenefits';
import { useOffer } from './useOffer';

interface TierCardProps {
  definition: Schemas['TierRead'];
  isSelected: boolean;
  onSelect(): void;
}

/** The selected card expands to list what its tier includes. */
export function TierCard({ definition, isSelected, onSelect }: TierCardProps) {
  const { t } = useTranslation();
  const { tier, dailyAiLimit } = definition;
  const { data: offer, isPending: isOfferLoading } = useOffer(tier);
  const isCurrent = useAccount((account) => account.entitlement.tier === tier);
  const trialDayCount = isCurrent ? null : (offer?.trialDayCount ?? null);
  const selectedStyle = [styles.selected, { borderColor: useToneColor('profile') }];

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card
        area={isSelected ? 'profile' : undefined}
        style={isSelected ? selectedStyle : styles.card}
      >
        <Row gap="md">
          <CheckCircle isChecked={isSelected} area="profile" />
          <Column grow gap="xxs">
            <Row wrap style={styles.name}>
              <Text variant="heading">{t(`paywall.tiers.${tier}`)}</Text>
              {isCurrent && (
                <Badge area={isSelected ? 'profile' : 'goal'} label={t('paywall.yourPlan')} />
              )}
              {trialDayCount !== null && (
                <Badge area="profile" label={t('paywall.trialBadge', { count: trialDayCount })} />
              )}
            </Row>
            {!isSelected && (
              <Text variant="caption" tone="textMuted">
                {t('paywall.aiLimit', { limit: dailyAiLimit })}
              </Text>
            )}
          </Column>
          {tier === 'basic' && <Text weight="semibold">{t('paywall.free')}</Text>}
          {tier !== 'basic' && isOfferLoading && (
            <Skeleton width={sizes.badge.lg} height={sizes.icon.lg} />
          )}
          {offer && (
            <Column align="flex-end">
              <Text variant={isSelected ? 'subtitle' : 'heading'} weight="semibold">
                {offer.monthlyPrice}
              </Text>
              <Text variant="caption" tone="textMuted">
                {t('paywall.perMonth')}
              </Text>
            </Column>
          )}
        </Row>
        {isSelected && <TierBenefits definition={definition} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  selected: {
    borderWidth: sizes.selectedBorder,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg + sizes.border - sizes.selectedBorder,
  },
  name: { columnGap: spacing.sm, rowGap: spacing.xxs },
});
