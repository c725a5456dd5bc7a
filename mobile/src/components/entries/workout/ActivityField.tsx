import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { TextField } from '@/components/ui/fields/TextField';
import { Column } from '@/components/ui/Stack';
import { suggestActivities } from '@/domain/entries/activities';
import { useAccount } from '@/hooks/useAccount';

import { useActivities } from './useActivities';
import { RECORD_APPEARANCES } from '../recordAppearances';
import { findActivityIcon } from './activityIcons';

const MAX_SUGGESTION_COUNT = 10;

interface ActivityFieldProps {
  value: string;
  error?: string;
  onChange(name: string): void;
}

/** Takes any name, and suggests rows of the activity table. */
export function ActivityField({ value, error, onChange }: ActivityFieldProps) {
  const { t } = useTranslation();
  const locale = useAccount((account) => account.locale);
  const suggestions = suggestActivities(useActivities(), value)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ id, names }) => ({ id, name: names[locale] ?? id }));
  return (
    <Column gap="xs">
      <TextField
        label={t('entries.fields.activity')}
        placeholder={t('entries.searchActivities')}
        value={value}
        error={error}
        autoFocus={value === ''}
        onChangeText={onChange}
      />
      <ChipScroller>
        {suggestions.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            icon={findActivityIcon(id) ?? RECORD_APPEARANCES.workouts.icon}
            label={name}
            area="workout"
            isSelected={name === value}
            onPress={() => onChange(name)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}
