import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Message } from '@/api/types';
import { useStores } from '@/stores/stores';

/** Has a screen reader read each reply that arrives after the caller mounts, unless locked. */
export function useReplyAnnouncement(newestMessage: Message | undefined): void {
  const { lock, preferences } = useStores();
  const previousIdRef = useRef(newestMessage?.id);
  useEffect(() => {
    if (newestMessage?.id === previousIdRef.current) return;
    previousIdRef.current = newestMessage?.id;
    const isLocked = preferences.getState().isLockEnabled && lock.getState().status !== 'unlocked';
    if (newestMessage?.role === 'assistant' && newestMessage.text !== '' && !isLocked) {
      AccessibilityInfo.announceForAccessibility(newestMessage.text);
    }
  }, [lock, newestMessage, preferences]);
}
