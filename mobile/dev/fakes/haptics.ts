import type { Haptics } from '@/services/haptics';

export const silentHaptics: Haptics = { playTap() {}, playSuccess() {}, playWarning() {} };
