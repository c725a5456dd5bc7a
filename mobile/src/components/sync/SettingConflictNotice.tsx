import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/domain/text';
import { useAccountSession } from '@/hooks/useAuth';
import { useWrites } from '@/hooks/useWrites';
import type { QueueItem } from '@/sync/persistedQueue';
import { listLostSettings, type SettingsWrite } from '@/sync/replica/settingConflicts';
import type { Write } from '@/sync/writes/writes';

import { ConflictChoice } from './ConflictChoice';
import { useFormatSetting } from './useFormatSetting';

const SETTING_LABELS: Partial<Record<string, ParseKeys>> = {
  activityLevel: 'profile.fields.activityLevel',
  birthYear: 'profile.fields.birthYear',
  bodyType: 'profile.fields.bodyType',
  calorieTarget: 'targets.calorieTarget',
  coachNotifications: 'notifications.settings.coach',
  coachTone: 'myCoach.tone',
  cycleTracking: 'tracking.topics.cycle',
  displayName: 'myCoach.name.title',
  dayStartHour: 'dayStart.title',
  fastingPlan: 'fasting.plan',
  fastingStartTime: 'fasting.schedule.title',
  fatTargetG: 'targets.fatTargetG',
  fertileWindowHidden: 'cycle.hideFertile',
  glassMl: 'targets.glassMl',
  goalWeightKg: 'profile.fields.goalWeight',
  hasAiConsent: 'settings.ai.title',
  heightCm: 'profile.fields.height',
  locale: 'settings.language',
  periodReminder: 'cycle.reminder.title',
  preferences: 'profile.fields.preferences',
  proteinTargetG: 'targets.proteinTargetG',
  reportNotifications: 'notifications.settings.reports',
  sex: 'profile.fields.sex',
  units: 'profile.fields.units',
  waterTargetGlasses: 'targets.waterTargetGlasses',
  mealTracking: 'tracking.topics.meals',
  calorieTracking: 'tracking.topics.calories',
  weightTracking: 'tracking.topics.weight',
  workoutTracking: 'tracking.topics.workouts',
  waterTracking: 'tracking.topics.water',
  moodTracking: 'tracking.topics.mood',
  sleepTracking: 'tracking.topics.sleep',
  stepTracking: 'tracking.topics.steps',
  fastingTracking: 'tracking.topics.fasting',
};

interface SettingConflictNoticeProps {
  item: QueueItem<Write>;
  write: SettingsWrite;
}

/** Shows both values of the settings that another device changed later, and offers each. */
export function SettingConflictNotice({ item, write }: SettingConflictNoticeProps) {
  const { t } = useTranslation();
  const { replica } = useAccountSession();
  const { repeatWrite } = useWrites();
  const formatSetting = useFormatSetting();
  const settings = listLostSettings(write, replica.getServerAccount());
  const labels = settings.map(({ name }) => {
    const label = SETTING_LABELS[name];
    return label && t(label);
  });
  const message = t('sync.conflict.values', {
    own: joinDetails(settings.map(({ name, ownValue }) => formatSetting(name, ownValue))),
    other: joinDetails(settings.map(({ name, storedValue }) => formatSetting(name, storedValue))),
  });

  return (
    <ConflictChoice
      item={item}
      title={joinDetails([t('sync.settings'), ...labels])}
      message={settings.length > 0 ? message : t('errors.write_conflict')}
      repeatLabel={t('sync.conflict.useOwn')}
      onRepeat={() => repeatWrite(write)}
    />
  );
}
