export const REPORT_APPEARANCE = { area: 'profile', icon: 'email-heart-outline' } as const;
