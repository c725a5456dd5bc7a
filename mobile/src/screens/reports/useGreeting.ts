import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';

/** The app adds the display name, so the language model never receives it. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const name = useAccount((account) => account.displayName);
  return name === null ? t('reports.greeting') : t('reports.namedGreeting', { name });
}
