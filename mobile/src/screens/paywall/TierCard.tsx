import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas, Tier } from '@/api/types';
import { ADAPTIVE_ROW_ITEM, useIsStacked } from '@/components/ui/AdaptiveRow';
import { Card } from '@/components/ui/Card';
import { MISSING_VALUE } from '@/components/ui/Metric';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { collapseWhitespace } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { getTint, useToneColor } from '@/theme/theme';
import { radius, sizes, spacing, typography } from '@/theme/tokens';

import { useOffer } from './useOffer';

interface TierCardProps {
  definition: Schemas['TierRead'];
  isSelected: boolean;
  onSelect(): void;
}

/**
 * One column of the comparison, or one row with large text.
 * The price is its largest text, as the stores require.
 */
export function TierCard({ definition, isSelected, onSelect }: TierCardProps) {
  const { t } = useTranslation();
  const { tier, dailyAiLimit } = definition;
  const selectedColor = useToneColor('profile');
  const isStacked = useIsStacked();
  const aiLimitText = t('paywall.aiLimit', { limit: dailyAiLimit });

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect} style={ADAPTIVE_ROW_ITEM}>
      <Card
        area={isSelected ? 'profile' : undefined}
        style={[styles.card, isSelected && { borderColor: selectedColor }]}
      >
        <Column
          style={[
            styles.name,
            isStacked && styles.stackedPadding,
            { backgroundColor: isSelected ? selectedColor : getTint('profile', 'soft') },
          ]}
        >
          <Text
            weight="semibold"
            tone={isSelected ? 'onAccent' : 'text'}
            align={isStacked ? undefined : 'center'}
          >
            {t(`paywall.tiers.${tier}`)}
          </Text>
        </Column>
        {isStacked ? (
          <Row gap="lg" style={[styles.body, styles.stackedPadding]}>
            <TierPrice tier={tier} />
            <Column grow align="flex-start">
              <Text variant="caption" tone="textMuted">
                {collapseWhitespace(aiLimitText)}
              </Text>
              <TierStatus tier={tier} />
            </Column>
          </Row>
        ) : (
          <Column gap="xs" align="center" style={styles.body}>
            <TierPrice tier={tier} />
            <Text variant="caption" tone="textMuted" align="center">
              {aiLimitText}
            </Text>
            <TierStatus tier={tier} />
          </Column>
        )}
      </Card>
    </Touchable>
  );
}

function TierPrice({ tier }: { tier: Tier }) {
  const { t } = useTranslation();
  const { data: offer, isPending } = useOffer(tier);
  const isFree = tier === 'basic';
  return (
    <Column align="center">
      {isPending && !isFree ? (
        <Skeleton width={sizes.control} height={typography.heading.lineHeight} />
      ) : (
        <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
          {isFree ? t('paywall.free') : (offer?.monthlyPrice ?? MISSING_VALUE)}
        </Text>
      )}
      <Text variant="caption">{t(isFree ? 'paywall.always' : 'paywall.perMonth')}</Text>
    </Column>
  );
}

function TierStatus({ tier }: { tier: Tier }) {
  const { t } = useTranslation();
  const trialDayCount = useOffer(tier).data?.trialDayCount;
  const isCurrent = useAccount((account) => account.entitlement.tier === tier);
  if (!isCurrent && !trialDayCount) return null;
  return (
    <Text variant="caption" weight="semibold" tone={isCurrent ? 'goal' : 'profile'} align="center">
      {isCurrent ? t('paywall.yourPlan') : t('paywall.trialBadge', { count: trialDayCount ?? 0 })}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 0,
    padding: 0,
    borderRadius: radius.bubble,
    borderWidth: sizes.selectedBorder,
  },
  name: { paddingVertical: spacing.xs },
  body: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xxs },
  stackedPadding: { paddingHorizontal: spacing.lg },
});
