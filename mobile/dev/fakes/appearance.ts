import type { Appearance, ColorSchemePreference } from '@/services/appearance';

export class FakeAppearance implements Appearance {
  colorScheme: ColorSchemePreference = 'system';

  setColorScheme(preference: ColorSchemePreference): void {
    this.colorScheme = preference;
  }
}
