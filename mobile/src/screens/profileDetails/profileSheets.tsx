import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActivityLevelChoice } from '@/components/profile/ActivityLevelChoice';
import { BodyTypeChoice } from '@/components/profile/BodyTypeChoice';
import { PreferenceChoice } from '@/components/profile/PreferenceChoice';
import { ProfileFormSheet, useSaveProfile } from '@/components/profile/ProfileFormSheet';
import { SexChoice } from '@/components/profile/SexChoice';
import { useBirthYearForm } from '@/components/profile/useBirthYearForm';
import { useHeightForm } from '@/components/profile/useHeightForm';
import { useWeightForm } from '@/components/profile/useWeightForm';
import { useConfirmCaution } from '@/components/targets/useConfirmCaution';
import { Button } from '@/components/ui/Button';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { findGoalWeightCaution } from '@/domain/profile/targets';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTracking } from '@/hooks/useTracking';

interface ProfileSheetProps {
  profile: Schemas['ProfileRead'];
}

export function SexSheet({ profile }: ProfileSheetProps) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  return (
    <>
      <SheetTitle title={t('profile.fields.sex')} />
      <SexChoice value={profile.sex} onChange={(sex) => saveProfile({ sex })} />
    </>
  );
}

export function BirthYearSheet({ profile }: ProfileSheetProps) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const form = useBirthYearForm(profile.birthYear, (birthYear) => saveProfile({ birthYear }));
  return <ProfileFormSheet title={t('settings.details.title')} form={form} />;
}

export function HeightSheet({ profile }: ProfileSheetProps) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const form = useHeightForm(profile.heightCm, (heightCm) => saveProfile({ heightCm }));
  return <ProfileFormSheet title={t('settings.details.title')} form={form} />;
}

export function GoalWeightSheet({ profile }: ProfileSheetProps) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const confirmCaution = useConfirmCaution();

  async function saveGoalWeight(goalWeightKg: number): Promise<void> {
    const caution =
      profile.heightCm === null ? null : findGoalWeightCaution(goalWeightKg, profile.heightCm);
    if (await confirmCaution(caution)) await saveProfile({ goalWeightKg });
  }

  const form = useWeightForm(t('profile.fields.goalWeight'), profile.goalWeightKg, saveGoalWeight);
  return <ProfileFormSheet title={t('settings.details.title')} form={form} />;
}

export function BodyTypeSheet({ profile }: ProfileSheetProps) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  return (
    <>
      <SheetTitle title={t('profile.fields.bodyType')} />
      <BodyTypeChoice value={profile.bodyType} onChange={(bodyType) => saveProfile({ bodyType })} />
    </>
  );
}

export function ActivityLevelSheet({ profile }: ProfileSheetProps) {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  return (
    <>
      <SheetTitle title={t('profile.fields.activityLevel')} />
      <ActivityLevelChoice
        value={profile.activityLevel}
        onChange={(activityLevel) => saveProfile({ activityLevel })}
      />
    </>
  );
}

export function PreferencesSheet({ profile }: ProfileSheetProps) {
  const { t } = useTranslation();
  const tracking = useTracking();
  const saveProfile = useSaveProfile();
  const [preferences, setPreferences] = useState(profile.preferences);
  useDiscardGuard(preferences !== profile.preferences);
  return (
    <>
      <SheetTitle title={t('profile.fields.preferences')} />
      <PreferenceChoice value={preferences} tracking={tracking} onChange={setPreferences} />
      <SheetFooter>
        <Button
          label={t('common.save')}
          tone="profile"
          onPress={() => saveProfile({ preferences })}
        />
      </SheetFooter>
    </>
  );
}
