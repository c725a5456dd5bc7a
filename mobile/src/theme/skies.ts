import type { Theme } from './theme';

/** The colours of the Habits scene at one end of the sunrise. */
export interface Sky {
  /** From the top down. Text lies on the first two. */
  gradient: readonly [string, string, string];
  farHill: string;
  nearHill: string;
  farTree: string;
  nearTree: string;
}

export const skies: Record<Theme['colorScheme'], Record<'dawn' | 'day', Sky>> = {
  light: {
    dawn: {
      gradient: ['#B9B6EE', '#F6C4CF', '#FFD9A8'],
      farHill: '#7E93B8',
      nearHill: '#3D5C80',
      farTree: '#5F779F',
      nearTree: '#2B4564',
    },
    day: {
      gradient: ['#7CCBF0', '#C4E6EC', '#FFE6AE'],
      farHill: '#42A894',
      nearHill: '#0B675F',
      farTree: '#23877A',
      nearTree: '#07504A',
    },
  },
  dark: {
    dawn: {
      gradient: ['#0C1230', '#262552', '#7A4468'],
      farHill: '#252F52',
      nearHill: '#131B33',
      farTree: '#39466F',
      nearTree: '#46568A',
    },
    day: {
      gradient: ['#123C63', '#3A5F7E', '#F0A066'],
      farHill: '#1C6B66',
      nearHill: '#0C4441',
      farTree: '#124F4C',
      nearTree: '#3FAE9C',
    },
  },
};

export const sunColors = { top: '#FFC24D', bottom: '#FF8A36', halo: '#FFD27A' };
