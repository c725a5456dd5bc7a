import { Appearance as SystemAppearance } from 'react-native';

import { setRecentsPreviewHidden } from '../../modules/recents-preview';

export type ColorSchemePreference = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Themes the native components: pickers, keyboards and menus. */
  setColorScheme(preference: ColorSchemePreference): void;
  setRecentsPreviewHidden(isHidden: boolean): void;
}

export const nativeAppearance: Appearance = {
  setColorScheme: (preference) =>
    SystemAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  setRecentsPreviewHidden,
};
