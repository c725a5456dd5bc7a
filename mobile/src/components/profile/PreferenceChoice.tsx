import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { IconBadge } from '@/components/ui/IconBadge';
import { Row } from '@/components/ui/Stack';

import { ChoiceCard } from './ChoiceCard';
import type { ChoiceProps } from './choiceProps';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';

type Preference = Schemas['Preference'];

const OPTIONS = [
  { preference: 'eat_less_sugar', area: 'meal', icon: 'candy-off-outline' },
  { preference: 'move_more', ...RECORD_APPEARANCES.workouts },
  { preference: 'drink_more_water', ...RECORD_APPEARANCES.water },
  { preference: 'sleep_earlier', area: 'sleep', icon: 'weather-night' },
  { preference: 'track_cycle', ...RECORD_APPEARANCES.cycleDays },
  { preference: 'try_fasting', ...RECORD_APPEARANCES.fasts },
] as const;

export function PreferenceChoice({ value = [], onChange }: ChoiceProps<Preference[]>) {
  const { t } = useTranslation();

  function togglePreference(preference: Preference): void {
    const others = value.filter((selected) => selected !== preference);
    onChange(value.includes(preference) ? others : [...value, preference]);
  }

  return (
    <Row gap="md" align="stretch" wrap role="group" aria-label={t('profile.fields.preferences')}>
      {OPTIONS.map(({ preference, area, icon }) => (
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
