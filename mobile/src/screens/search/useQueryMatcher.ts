import { useTranslation } from 'react-i18next';

import { useActivities } from '@/components/entries/workout/useActivities';
import { useExerciseName } from '@/components/strength/useExercises';
import { hasEveryWord, listQueryWords, type SearchResult } from '@/domain/entries/search';
import { useAccount } from '@/hooks/useAccount';

/** Matches the records of the local copy against `query`. */
export function useQueryMatcher(query: string) {
  const { t } = useTranslation();
  const locale = useAccount((account) => account.locale);
  const activities = useActivities();
  const getExerciseName = useExerciseName();
  const words = listQueryWords(query);

  function listPartNames({ collection, record }: SearchResult): string[] {
    if (collection === 'meals') return record.items.map(({ name }) => name);
    return collection === 'workouts' ? (record.exercises ?? []).map(getExerciseName) : [];
  }

  function isMatch(result: SearchResult): boolean {
    const { collection, record } = result;
    const hasWords = (...names: (string | null | undefined)[]) =>
      hasEveryWord([...names, ...listPartNames(result)].join(' '), words);
    switch (collection) {
      case 'meals':
        return hasWords(record.description);
      case 'workouts':
        return hasWords(
          record.activity,
          activities.find(({ id }) => id === record.activityId)?.names[locale],
          ...(record.exercises ?? []).map(({ name }) => name),
        );
      case 'water':
      case 'weights':
        return listQueryWords(t(`entries.types.${collection}`)).join() === words.join();
      case 'moodDays':
      case 'cycleDays':
        return hasWords(record.note);
    }
  }

  /** Returns the items or exercises that have a word of the query which `title` lacks. */
  function listMatchedParts(result: SearchResult, title: string): string[] {
    const missingWords = words.filter((word) => !hasEveryWord(title, [word]));
    return listPartNames(result).filter((name) =>
      missingWords.some((word) => hasEveryWord(name, [word])),
    );
  }

  return { isMatch, listMatchedParts };
}
