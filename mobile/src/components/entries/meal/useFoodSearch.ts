import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { readData } from '@/api/client';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';

const DEBOUNCE_MS = 120;
const CACHE_LIFETIME_MS = 10 * 60 * 1000;

/** Searches the food catalog. The previous results stay until the next ones arrive. */
export function useFoodSearch(text: string) {
  const { api } = useAccountSession();
  const locale = useAccount((account) => account.locale);
  const [query, setQuery] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useQuery({
    queryKey: ['transient', 'foods', locale, query],
    queryFn: () => readData(api.GET('/foods', { params: { query: { query, locale } } })),
    placeholderData: keepPreviousData,
    staleTime: CACHE_LIFETIME_MS,
    gcTime: CACHE_LIFETIME_MS,
  });
}
