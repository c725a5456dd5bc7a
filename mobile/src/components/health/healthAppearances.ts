export const HEALTH_APPEARANCES = {
  connection: { area: 'workout', icon: 'heart-pulse' },
  steps: { area: 'goal', icon: 'shoe-print' },
  sleep: { area: 'sleep', icon: 'weather-night' },
} as const;
