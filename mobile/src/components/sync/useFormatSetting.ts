import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useFormat } from '@/hooks/useFormat';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';

type Settings = Schemas['AccountPatch'] & Schemas['ProfilePatch'];
type Formatters = { [Name in keyof Settings]?: (value: NonNullable<Settings[Name]>) => string };

/** Returns a function that formats `value` of the setting `name` as its own screen shows it. */
export function useFormatSetting(): (name: string, value: unknown) => string {
  const { t } = useTranslation();
  const format = useFormat();
  const formatters: Formatters = {
    activityLevel: (level) => t(`profile.activityLevel.${level}`),
    bodyType: (type) => t(`profile.bodyType.${type}`),
    calorieTarget: format.formatKcal,
    coachTone: (tone) => t(`myCoach.tones.${tone}`),
    dayStartHour: (hour) => format.formatWallTime(`0${hour}:00`),
    fastingStartTime: format.formatWallTime,
    fatTargetG: format.formatGrams,
    glassMl: format.formatVolume,
    goalWeightKg: format.formatWeight,
    heightCm: format.formatHeight,
    locale: (locale) => LANGUAGE_NAMES[locale],
    preferences: (names) =>
      names.map((name) => t(`profile.preference.${name}`)).join(', ') || t('settings.details.none'),
    proteinTargetG: format.formatGrams,
    sex: (sex) => t(`profile.sex.${sex}`),
    units: (units) => t(`profile.units.${units}`),
    waterTargetGlasses: format.formatGlasses,
  };
  return (name, value) => {
    if (value === null || value === undefined) return t('tracking.notSet');
    if (typeof value === 'boolean') return t(value ? 'sync.conflict.on' : 'sync.conflict.off');
    const formatValue = formatters[name as keyof Settings] ?? String;
    return formatValue(value as never);
  };
}
