import { Appearance as SystemAppearance } from 'react-native';

export type ColorSchemePreference = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Themes the parts that the platform draws: pickers, keyboards and menus. */
  setColorScheme(preference: ColorSchemePreference): void;
}

export const nativeAppearance: Appearance = {
  setColorScheme: (preference) =>
    SystemAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
