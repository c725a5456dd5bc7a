import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOfferEndFast } from '@/components/fasting/useOfferEndFast';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toZonedDate } from '@/domain/dates';
import { inferMealType } from '@/domain/entries/entries';
import { suggestRepeats, type RepeatSuggestion } from '@/domain/entries/repeatSuggestions';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useEntryLists } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';

import { getEntryIcon, RECORD_APPEARANCES } from '../entries/recordAppearances';
import { useEntrySummary } from '../entries/useEntrySummary';
import { useNewEntryFields } from '../entries/useNewEntry';

export function LogAgainList() {
  const { t } = useTranslation();
  const { clock } = useAccountSession();
  const lists = useEntryLists();
  const timezone = useAccount((account) => account.timezone);
  // Ranked once, so that rows do not move under a finger when a sync arrives.
  const [suggestions] = useState(() => suggestRepeats(lists, clock.getTime(), timezone));
  if (suggestions.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="label" tone="textMuted" role="heading">
        {t('quickAdd.logAgain')}
      </Text>
      {suggestions.map((suggestion) => (
        <LogAgainRow key={suggestion.entry.record.id} {...suggestion} />
      ))}
    </Column>
  );
}

function LogAgainRow({ entry, occurrenceCount }: RepeatSuggestion) {
  const { t } = useTranslation();
  const { formatKcal, formatRelativeDate } = useFormat();
  const { clock } = useAccountSession();
  const { createWithUndo } = useWrites();
  const buildEntryFields = useNewEntryFields();
  const offerEndFast = useOfferEndFast();
  const today = useToday();
  const { title, details } = useEntrySummary(entry);

  async function logAgain(): Promise<void> {
    const now = clock.getTime();
    const fields = buildEntryFields(now);
    const message = t('entries.added', { name: title });
    closeSheet();
    if (entry.collection === 'workouts') {
      await createWithUndo(
        'workouts',
        { ...entry.record, ...fields, at: now.toISOString() },
        message,
      );
      return;
    }
    const mealType = inferMealType(toZonedDate(now, fields.timezone).getHours());
    const meal = {
      ...entry.record,
      ...fields,
      eatenAt: now.toISOString(),
      mealType,
      photoId: null,
    };
    if (await createWithUndo('meals', meal, message)) await offerEndFast(meal.eatenAt);
  }

  return (
    <ListRow
      area={RECORD_APPEARANCES[entry.collection].area}
      icon={getEntryIcon(entry)}
      title={title}
      subtitle={joinDetails([
        ...(entry.collection === 'meals' ? [formatKcal(entry.record.kcal)] : details),
        occurrenceCount > 1
          ? t('quickAdd.frequency', { times: occurrenceCount })
          : formatRelativeDate(entry.record.localDate, today),
      ])}
      accessory={
        <IconButton
          icon="plus"
          label={t('quickAdd.logAgainLabel', { name: title })}
          onPress={logAgain}
        />
      }
    />
  );
}
