import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/fields/TextField';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { detectCrisisLocale } from '@/domain/chat/crisis';
import type { LocalDate } from '@/domain/dates';
import { SYMPTOMS, toggleSymptom, type MoodDay, type Symptom } from '@/domain/mood/mood';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { openSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { MoodField } from './MoodField';
import { RecentMoods } from './RecentMoods';
import { CrisisReply } from '../crisis/CrisisReply';
import { DailyFormLayout } from '../daily/DailyFormLayout';
import { useDailyEditor } from '../daily/useDailyEditor';

type MoodInput = Pick<MoodDay, 'mood' | 'symptoms' | 'note'>;

const EMPTY_INPUT: MoodInput = { mood: null, symptoms: [], note: null };
const NOTE_BOUNDS = bounds.MoodDayWrite.note;

/** `date` defaults to today. */
export function openMoodForm(date?: LocalDate): void {
  openSheet(<MoodForm initialDate={date} />);
}

function MoodForm({ initialDate }: { initialDate?: LocalDate }) {
  const { t } = useTranslation();
  const editor = useDailyEditor('moodDays', { initialDate });
  const [changes, setChanges] = useState<Partial<MoodInput>>({});
  const { mood, symptoms, note } = { ...EMPTY_INPUT, ...editor.record, ...changes };
  const hasChanges = Object.keys(changes).length > 0;
  const trimmedNote = note?.trim() ?? '';
  const isNoteTooLong = trimmedNote.length > NOTE_BOUNDS.maxLength;
  const isEmpty = mood === null && symptoms.length === 0 && trimmedNote === '';
  useDiscardGuard(hasChanges);

  function changeInput(change: Partial<MoodInput>): void {
    setChanges((previous) => ({ ...previous, ...change }));
  }

  async function saveDay(): Promise<void> {
    if (isNoteTooLong) return;
    const fields = { id: editor.id, date: editor.date, mood, symptoms, note: trimmedNote || null };
    const isSaved = await editor.saveFields(isEmpty ? null : fields);
    if (isSaved && detectCrisisLocale(trimmedNote)) openSheet(<CrisisSheet note={trimmedNote} />);
  }

  return (
    <DailyFormLayout
      editor={editor}
      title={t('mood.title')}
      area="sleep"
      emptyMessage={isEmpty ? t('mood.nothingChosen') : undefined}
      onSave={saveDay}
    >
      <MoodField value={mood} onChange={(value) => changeInput({ mood: value })} />
      <SymptomField value={symptoms} onChange={(value) => changeInput({ symptoms: value })} />
      <TextField
        label={t('mood.note')}
        placeholder={t('mood.notePlaceholder')}
        value={note ?? ''}
        error={isNoteTooLong ? t('validation.tooLong', NOTE_BOUNDS) : undefined}
        onChangeText={(text) => changeInput({ note: text })}
        multiline
        scrollEnabled={false}
        style={styles.note}
      />
      <CrisisReply userText={trimmedNote} />
      <RecentMoods hasUnsavedInput={hasChanges} />
    </DailyFormLayout>
  );
}

function SymptomField(props: { value: Symptom[]; onChange(symptoms: Symptom[]): void }) {
  const { t } = useTranslation();
  return (
    <Column role="group" aria-label={t('mood.symptomsLabel')}>
      <Text variant="label" tone="textMuted" aria-hidden>
        {t('mood.symptomsLabel')}
      </Text>
      <Row wrap style={styles.chips}>
        {SYMPTOMS.map((symptom) => (
          <Chip
            key={symptom}
            role="checkbox"
            area="sleep"
            label={t(`mood.symptoms.${symptom}`)}
            isSelected={props.value.includes(symptom)}
            onPress={() => props.onChange(toggleSymptom(props.value, symptom))}
          />
        ))}
      </Row>
    </Column>
  );
}

/** Follows the save, because the keyboard can hide the helpline in the form. */
function CrisisSheet({ note }: { note: string }) {
  const { t } = useTranslation();
  return (
    <>
      <SheetTitle title={t('mood.crisisTitle')} />
      <CrisisReply userText={note} />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
  note: { paddingVertical: spacing.md },
});
