export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tail: 6, control: 14, bubble: 20, card: 24, sheet: 28, pill: 999 } as const;

export const sizes = {
  border: 1,
  selectedBorder: 2,
  touchTarget: 44,
  compactControl: 36,
  control: 52,
  keypadKey: 78,
  missionTitle: 180,
  progressBar: 7,
  tabBar: 62,
  glow: 280,
  dialog: 340,
  centeredText: 300,
  icon: { xs: 14, sm: 17, md: 21, lg: 26, xl: 34 },
  badge: { xs: 28, sm: 36, md: 44, lg: 72 },
  ring: { xs: 28, sm: 36, medal: 62, md: 92, lg: 128, xl: 260 },
  logo: { sm: 32, lg: 60 },
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45, backdrop: 0.55 } as const;

export const durations = { fast: 150, sheet: 220, entrance: 320, fill: 700 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  serif: 'Fraunces_400Regular',
  serifMedium: 'Fraunces_500Medium',
} as const;

export const typography = {
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  heading: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 23 },
  metric: { fontFamily: fontFamilies.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  equation: { fontFamily: fontFamilies.semibold, fontSize: 36, lineHeight: 44 },
  display: { fontFamily: fontFamilies.semibold, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  letter: { fontFamily: fontFamilies.serif, fontSize: 17, lineHeight: 27 },
  subtitle: { fontFamily: fontFamilies.serifMedium, fontSize: 23, lineHeight: 30 },
  title: { fontFamily: fontFamilies.serifMedium, fontSize: 30, lineHeight: 38 },
  hero: { fontFamily: fontFamilies.serifMedium, fontSize: 38, lineHeight: 46 },
  clock: { fontFamily: fontFamilies.serifMedium, fontSize: 56, lineHeight: 68 },
} as const;
