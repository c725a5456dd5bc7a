import type { ReactElement } from 'react';

import { openSheet } from '@/stores/overlays';

import { useNavigateFromSheet } from './useNavigateFromSheet';

/** The returned function opens the Paywall, and then `sheet` once the user is back from it. */
export function useOpenPaywallFromSheet(): (sheet: ReactElement) => void {
  const navigateFromSheet = useNavigateFromSheet();
  return (sheet) => navigateFromSheet('Paywall', undefined, () => openSheet(sheet));
}
