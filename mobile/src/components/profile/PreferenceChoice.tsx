import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';
import type { Tracking } from '@/domain/profile/tracking';

import { ChoiceCard } from './ChoiceCard';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';

type Preference = Schemas['Preference'];

/** `topic` must be tracked for the option to be offered. */
const OPTIONS = [
  { preference: 'eat_less_sugar', topic: 'calories', area: 'meal', icon: 'candy-off-outline' },
  { preference: 'move_more', topic: 'workouts', ...RECORD_APPEARANCES.workouts },
  { preference: 'drink_more_water', topic: 'water', ...RECORD_APPEARANCES.water },
  { preference: 'sleep_earlier', topic: null, area: 'sleep', icon: 'weather-night' },
  { preference: 'track_cycle', topic: null, ...RECORD_APPEARANCES.cycleDays },
  { preference: 'try_fasting', topic: 'fasting', ...RECORD_APPEARANCES.fasts },
] as const;

type ShownTopics = Omit<Tracking, 'cycle'>;

function listOptions(tracking: ShownTopics) {
  return OPTIONS.filter(({ topic }) => topic === null || tracking[topic]);
}

export function selectOfferedPreferences(
  preferences: Preference[],
  tracking: ShownTopics,
): Preference[] {
  const options = listOptions(tracking);
  return preferences.filter((name) => options.some(({ preference }) => preference === name));
}

interface PreferenceChoiceProps {
  value: Preference[] | undefined;
  tracking: ShownTopics;
  onChange(value: Preference[]): void;
}

export function PreferenceChoice({ value = [], tracking, onChange }: PreferenceChoiceProps) {
  const { t } = useTranslation();

  function togglePreference(preference: Preference): void {
    const others = value.filter((selected) => selected !== preference);
    onChange(value.includes(preference) ? others : [...value, preference]);
  }

  return (
    <Row gap="md" align="stretch" wrap role="group" aria-label={t('profile.fields.preferences')}>
      {listOptions(tracking).map(({ preference, area, icon }) => (
        <ChoiceCard
          key={preference}
          role="checkbox"
          layout="tile"
          area={area}
          picture={<IconBadge icon={icon} area={area} size="md" />}
          label={t(`profile.preference.${preference}`)}
          isSelected={value.includes(preference)}
          onPress={() => togglePreference(preference)}
        />
      ))}
    </Row>
  );
}
