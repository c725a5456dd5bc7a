import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { Tier } from '@/api/types';
import { AdaptiveRow } from '@/components/ui/AdaptiveRow';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccountSession } from '@/hooks/useAuth';

import { TierBenefits } from './benefits/TierBenefits';
import { TierCard } from './TierCard';

const SKELETON_HEIGHT = 140;

interface TierComparisonProps {
  selectedTier: Tier;
  onSelect(tier: Tier): void;
}

/** The tiers side by side, above what the selected one includes. */
export function TierComparison({ selectedTier, onSelect }: TierComparisonProps) {
  const { t } = useTranslation();
  const { api } = useAccountSession();
  const tiers = useQuery({
    queryKey: ['catalog', 'tiers'],
    queryFn: () => readData(api.GET('/billing/tiers')),
  });

  if (tiers.data) {
    const selectedDefinition = tiers.data.find(({ tier }) => tier === selectedTier);
    return (
      <>
        <AdaptiveRow role="radiogroup" aria-label={t('paywall.subscription')}>
          {[...tiers.data].reverse().map((definition) => (
            <TierCard
              key={definition.tier}
              definition={definition}
              isSelected={definition.tier === selectedTier}
              onSelect={() => onSelect(definition.tier)}
            />
          ))}
        </AdaptiveRow>
        <TierBenefits features={selectedDefinition?.features ?? []} />
      </>
    );
  }
  if (tiers.isError) return <ErrorState failure={toFailure(tiers.error)} onRetry={tiers.refetch} />;
  return (
    <>
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={SKELETON_HEIGHT} />
      <Skeleton height={SKELETON_HEIGHT} />
    </>
  );
}
