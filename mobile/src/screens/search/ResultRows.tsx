import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { openCycleDayForm } from '@/components/cycle/openCycleDayForm';
import { openEntryForm } from '@/components/entries/openEntryForm';
import { getEntryIcon, RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { useEntrySummary } from '@/components/entries/useEntrySummary';
import { formatSummaryValue } from '@/components/entries/useSummaryContext';
import { openMoodForm } from '@/components/mood/MoodForm';
import type { LogAgain } from '@/components/quickAdd/useLogAgain';
import { useExerciseName } from '@/components/strength/useExercises';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { AddButton } from '@/components/ui/AddButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stack';
import { getEntryTime, type Entry } from '@/domain/entries/entries';
import type { SearchResult } from '@/domain/entries/search';
import { capitalizeText, joinDetails } from '@/domain/text';
import { preventLineBreaks } from '@/domain/typography/lineBreaks';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { useQueryMatcher } from './useQueryMatcher';

const NOTE_FORMS = { moodDays: openMoodForm, cycleDays: openCycleDayForm };

interface EntryResultRowProps {
  entry: Entry;
  query: string;
  logAgain: LogAgain;
}

export function EntryResultRow({ entry, query, logAgain }: EntryResultRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const date = formatRelativeDate(entry.record.localDate, useToday());
  const { describeSets } = useSetTexts();
  const getExerciseName = useExerciseName();
  const summary = useEntrySummary(entry);
  const name = summary.title;
  const matchedParts = useQueryMatcher(query).listMatchedParts(entry, name);
  const isRepeatable = entry.collection === 'meals' || entry.collection === 'workouts';
  const isLogged = isRepeatable && logAgain.isLogged(entry);

  /** A workout has no time here, because its details already fill the line. */
  function describeOccasion(): string | null {
    if (entry.collection === 'workouts') return null;
    return entry.collection === 'meals'
      ? t(`entries.mealTypes.${entry.record.mealType}`)
      : formatTime(getEntryTime(entry), entry.record.timezone);
  }

  /** For a match of one exercise, its sets say more than the workout's totals. */
  function describeAmount(): string {
    if (entry.collection !== 'workouts' || summary.details.length === 0) {
      return summary.value && preventLineBreaks(formatSummaryValue(summary, t));
    }
    const [exercise, ...otherExercises] = (entry.record.exercises ?? []).filter((item) =>
      matchedParts.includes(getExerciseName(item)),
    );
    return exercise && otherExercises.length === 0
      ? describeSets(exercise.sets)
      : joinDetails(summary.details);
  }

  return (
    <Row gap="xs">
      <Column grow>
        <ListRow
          area={RECORD_APPEARANCES[entry.collection].area}
          icon={getEntryIcon(entry)}
          title={name}
          subtitle={joinDetails([
            capitalizeText(date),
            matchedParts.join(', ') || describeOccasion(),
            describeAmount(),
          ])}
          accessory={isRepeatable ? false : undefined}
          onPress={() => {
            Keyboard.dismiss();
            openEntryForm(entry);
          }}
        />
      </Column>
      {isRepeatable && (
        <AddButton
          label={t(isLogged ? 'quickAdd.loggedLabel' : 'quickAdd.logAgainLabel', { name })}
          isAdded={isLogged}
          onPress={() => logAgain.logEntries([entry])}
        />
      )}
    </Row>
  );
}

export function NoteResultRow({ collection, record }: SearchResult<'moodDays' | 'cycleDays'>) {
  const { t } = useTranslation();
  const date = useFormat().formatRelativeDate(record.date, useToday());
  return (
    <ListRow
      {...RECORD_APPEARANCES[collection]}
      title={record.note ?? ''}
      subtitle={joinDetails([capitalizeText(date), t(`search.notes.${collection}`)])}
      onPress={() => {
        Keyboard.dismiss();
        NOTE_FORMS[collection](record.date);
      }}
    />
  );
}
