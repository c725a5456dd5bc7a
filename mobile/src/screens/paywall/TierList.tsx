import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { Tier } from '@/api/types';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { useAccountSession } from '@/hooks/useAuth';

import { TierCard } from './TierCard';

const EXPANDED_CARD_HEIGHT = 284;
const COLLAPSED_CARD_HEIGHT = 68;

interface TierListProps {
  selectedTier: Tier;
  onSelect(tier: Tier): void;
}

export function TierList({ selectedTier, onSelect }: TierListProps) {
  const { t } = useTranslation();
  const { api } = useAccountSession();
  const tiers = useQuery({
    queryKey: ['catalog', 'tiers'],
    queryFn: () => readData(api.GET('/billing/tiers')),
  });

  if (tiers.data) {
    return (
      <Column gap="md" role="radiogroup" aria-label={t('paywall.subscription')}>
        {[...tiers.data].reverse().map((definition) => (
          <TierCard
            key={definition.tier}
            definition={definition}
            isSelected={definition.tier === selectedTier}
            onSelect={() => onSelect(definition.tier)}
          />
        ))}
      </Column>
    );
  }
  if (tiers.isError) return <ErrorState failure={toFailure(tiers.error)} onRetry={tiers.refetch} />;
  return (
    <Column gap="md">
      <Skeleton height={EXPANDED_CARD_HEIGHT} />
      <Skeleton height={COLLAPSED_CARD_HEIGHT} />
      <Skeleton height={COLLAPSED_CARD_HEIGHT} />
    </Column>
  );
}
