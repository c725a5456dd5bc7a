import type { Appearance, ColorSchemePreference } from '@/services/appearance';

export class FakeAppearance implements Appearance {
  colorScheme: ColorSchemePreference = 'system';
  isRecentsPreviewHidden = false;

  setColorScheme(preference: ColorSchemePreference): void {
    this.colorScheme = preference;
  }

  setRecentsPreviewHidden(isHidden: boolean): void {
    this.isRecentsPreviewHidden = isHidden;
  }
}
