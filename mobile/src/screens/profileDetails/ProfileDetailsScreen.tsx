import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';
import { openSheet } from '@/stores/overlays';

import {
  ActivityLevelSheet,
  BirthYearSheet,
  BodyTypeSheet,
  GoalWeightSheet,
  HeightSheet,
  PreferencesSheet,
  SexSheet,
} from './profileSheets';

export function ProfileDetailsScreen() {
  const { t } = useTranslation();
  const tracking = useTracking();
  const profile = useAccount((account) => account.profile);
  return (
    <StackScreen area="profile" title={t('settings.details.title')}>
      {tracking.calories && <Text tone="textMuted">{t('settings.details.explanation')}</Text>}
      {profile && <BodySection profile={profile} />}
      {profile && <LifestyleSection profile={profile} />}
    </StackScreen>
  );
}

function BodySection({ profile }: { profile: Schemas['ProfileRead'] }) {
  const { t } = useTranslation();
  const { formatHeight, formatInputNumber } = useFormat();
  return (
    <Section>
      <ListRow
        icon="account-outline"
        area="profile"
        title={t('profile.fields.sex')}
        subtitle={t(`profile.sex.${profile.sex}`)}
        onPress={() => openSheet(<SexSheet profile={profile} />)}
      />
      <ListRow
        icon="cake-variant-outline"
        area="cycle"
        title={t('profile.fields.birthYear')}
        subtitle={formatInputNumber(profile.birthYear)}
        onPress={() => openSheet(<BirthYearSheet profile={profile} />)}
      />
      <ListRow
        icon="ruler"
        area="water"
        title={t('profile.fields.height')}
        subtitle={profile.heightCm ? formatHeight(profile.heightCm) : t('tracking.notSet')}
        onPress={() => openSheet(<HeightSheet profile={profile} />)}
      />
      <ListRow
        icon="human"
        area="sleep"
        title={t('profile.fields.bodyType')}
        subtitle={t(profile.bodyType ? `profile.bodyType.${profile.bodyType}` : 'tracking.notSet')}
        onPress={() => openSheet(<BodyTypeSheet profile={profile} />)}
      />
    </Section>
  );
}

function LifestyleSection({ profile }: { profile: Schemas['ProfileRead'] }) {
  const { t } = useTranslation();
  const tracking = useTracking();
  const { formatWeight } = useFormat();
  const preferenceNames = profile.preferences.map((name) => t(`profile.preference.${name}`));
  return (
    <Section>
      {tracking.weight && (
        <ListRow
          icon="scale-bathroom"
          area="weight"
          title={t('profile.fields.goalWeight')}
          subtitle={
            profile.goalWeightKg ? formatWeight(profile.goalWeightKg) : t('tracking.notSet')
          }
          onPress={() => openSheet(<GoalWeightSheet profile={profile} />)}
        />
      )}
      <ListRow
        icon="walk"
        area="workout"
        title={t('profile.fields.activityLevel')}
        subtitle={t(
          profile.activityLevel
            ? `profile.activityLevel.${profile.activityLevel}`
            : 'tracking.notSet',
        )}
        onPress={() => openSheet(<ActivityLevelSheet profile={profile} />)}
      />
      <ListRow
        icon="target"
        area="goal"
        title={t('profile.fields.preferences')}
        subtitle={preferenceNames.join(' · ') || t('settings.details.none')}
        onPress={() => openSheet(<PreferencesSheet profile={profile} />)}
      />
    </Section>
  );
}
