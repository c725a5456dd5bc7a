export const lightColors = {
  background: '#FBF6ED',
  surface: '#FFFEFB',
  surfaceMuted: '#F2EADB',
  border: '#E8DDC8',
  text: '#241D14',
  textMuted: '#665A48',
  accent: '#B93C14',
  onAccent: '#FFFFFF',
  warning: '#805500',
  success: '#1F6B3E',
  area: {
    coach: '#B03812',
    meal: '#526600',
    workout: '#B3261E',
    water: '#0B5FA5',
    weight: '#964A00',
    fasting: '#5B3FC4',
    cycle: '#AD1F5F',
    goal: '#0B675F',
    sleep: '#3B4BB0',
    profile: '#7336B5',
    danger: '#B3261E',
  },
  macro: {
    protein: '#C2452B',
    carbs: '#1F6FC4',
    fat: '#8A4FD0',
  },
};

export type Colors = typeof lightColors;

/** A part of the app with a hue of its own. `danger` marks errors and destructive actions. */
export type Area = keyof Colors['area'];

export const darkColors: Colors = {
  background: '#10161A',
  surface: '#1A2226',
  surfaceMuted: '#242E33',
  border: '#2E3A3F',
  text: '#F4F0E8',
  textMuted: '#B0BDBF',
  accent: '#FF8A5B',
  onAccent: '#1B0E08',
  warning: '#F2C14E',
  success: '#6FD398',
  area: {
    coach: '#FF9A70',
    meal: '#C3D94A',
    workout: '#FF8F85',
    water: '#66BFFF',
    weight: '#FFB057',
    fasting: '#B8A6FF',
    cycle: '#FF94C0',
    goal: '#5AD6C6',
    sleep: '#A0AEFF',
    profile: '#D0A3FF',
    danger: '#FF8F85',
  },
  macro: {
    protein: '#FF8F70',
    carbs: '#66B2FF',
    fat: '#C79BFF',
  },
};

/** For fills and glows. Text, icons and chart marks use `colors.area`. */
export const areaTints: Record<Area, string> = {
  coach: '#FF7A45',
  meal: '#A9C416',
  workout: '#FF5A4E',
  water: '#2FA4FF',
  weight: '#FF9A24',
  fasting: '#8B6BFF',
  cycle: '#FF5C9F',
  goal: '#17BFAC',
  sleep: '#6479FF',
  profile: '#AD66FF',
  danger: '#FF5A4E',
};

/** Colours that are the same in both themes. */
export const fixedColors = {
  black: '#000000',
  white: '#FFFFFF',
  logoTop: '#FF9A52',
  logoBottom: '#D8431A',
  logoMark: '#FFF6E8',
};

/** The drawn person's colours, which are the same in both themes. */
export const figureColors = {
  skin: '#E8AC80',
  hair: '#6B4130',
  face: '#3A2218',
  trousers: '#51628C',
  shoes: '#C9B79A',
  print: '#FFF6E8',
};
