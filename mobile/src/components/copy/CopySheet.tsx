import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meal } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Chip } from '@/components/ui/Chip';
import { LocalDateField } from '@/components/ui/fields/LocalDateField';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { CopyableEntry } from '@/domain/entries/copies';
import { DIARY_MEAL_TYPES } from '@/domain/entries/diary';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { closeSheet, openSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { CopySourceText } from './CopySourceText';
import { useCopyDateError } from './useCopyDateError';
import { useCopyEntries } from './useCopyEntries';
import { RowList } from '../entries/meal/RowList';

interface CopySheetProps {
  entries: CopyableEntry[];
  /** Given if `entries` are one meal, which starts with all of them selected. */
  mealType?: Meal['mealType'];
}

export function openCopySheet(props: CopySheetProps): void {
  openSheet(<CopySheet {...props} />);
}

function CopySheet({ entries, mealType: initialMealType }: CopySheetProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const copyEntries = useCopyEntries();
  const today = useToday();
  const [date, setDate] = useState(today);
  const [mealType, setMealType] = useState(initialMealType);
  const [selection, setSelection] = useState(
    initialMealType || entries.length === 1 ? entries : [],
  );
  const dateError = useCopyDateError(date);
  const destination = joinDetails([
    formatRelativeDate(date, today),
    mealType && t(`entries.mealTypes.${mealType}`),
  ]);

  function toggleEntry(toggled: CopyableEntry): void {
    setSelection(entries.filter((entry) => selection.includes(entry) !== (entry === toggled)));
  }

  async function copySelection(): Promise<void> {
    const copies = await copyEntries(selection, { date, mealType });
    if (copies.length > 0) closeSheet();
  }

  return (
    <>
      <SheetTitle title={t('diary.copyTitle')} badge={{ icon: 'content-copy', area: 'meal' }} />
      <RowList>
        {entries.map((entry) => (
          <Touchable
            key={entry.record.id}
            role="checkbox"
            aria-checked={selection.includes(entry)}
            onPress={() => toggleEntry(entry)}
          >
            <Row gap="md">
              <CopySourceText entries={[entry]} />
              <CheckCircle isChecked={selection.includes(entry)} area="meal" />
            </Row>
          </Touchable>
        ))}
      </RowList>
      {selection.length === 0 && (
        <Text variant="caption" tone="textMuted">
          {t('diary.nothingSelected')}
        </Text>
      )}
      <LocalDateField
        today={today}
        label={t('diary.copyDate')}
        value={date}
        error={dateError}
        onChange={setDate}
      />
      {mealType && (
        <Row wrap role="radiogroup" aria-label={t('diary.copyMealType')} style={styles.chips}>
          {DIARY_MEAL_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              area="meal"
              label={t(`entries.mealTypes.${type}`)}
              isSelected={type === mealType}
              onPress={() => setMealType(type)}
            />
          ))}
        </Row>
      )}
      <SheetFooter>
        <Button
          label={t('diary.copyTo', { destination })}
          tone="meal"
          isDisabled={selection.length === 0 || dateError !== undefined}
          onPress={copySelection}
        />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
