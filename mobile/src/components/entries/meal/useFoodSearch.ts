import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

const DEBOUNCE_MS = 120;
const CACHE_LIFETIME_MS = 10 * 60 * 1000;

/** Searches the food catalog. The search is pending until the results for `text` arrive. */
export function useFoodSearch(text: string) {
  const { api } = useAccountSession();
  const locale = useAccount((account) => account.locale);
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);

  return useQuery({
    queryKey: ['transient', 'foods', locale, text],
    queryFn: () => readData(api.GET('/foods', { params: { query: { query: text, locale } } })),
    enabled: text === debouncedText,
    staleTime: CACHE_LIFETIME_MS,
    gcTime: CACHE_LIFETIME_MS,
  });
}
