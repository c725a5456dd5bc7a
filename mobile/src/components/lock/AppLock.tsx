import { createContext, type ReactNode } from 'react';

import { Column } from '@/components/ui/Stack';

import { LockScreen } from './LockScreen';
import { useAppLock } from './useAppLock';

export const IsAppCoveredContext = createContext(false);

/** `children` stay mounted under the cover, so that locking loses no typed input. */
export function AppLock({ children }: { children: ReactNode }) {
  const { isCovered, isLocked, requestUnlock } = useAppLock();
  return (
    <>
      <Column grow aria-hidden={isCovered} collapsable={false}>
        <IsAppCoveredContext value={isCovered}>{children}</IsAppCoveredContext>
      </Column>
      {isCovered && <LockScreen isLocked={isLocked} onUnlock={requestUnlock} />}
    </>
  );
}
