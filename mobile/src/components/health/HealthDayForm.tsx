import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useImportedHealthDays } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';
import { openSheet } from '@/stores/overlays';

import { useHealthDayForm } from './useHealthDayForm';
import { useHealthDayHeading } from './useHealthDayHeading';
import { DailyFormLayout } from '../daily/DailyFormLayout';

/** Edits the steps and sleep that the user typed for `date`, which defaults to today. */
export function openHealthDayForm(date?: LocalDate): void {
  openSheet(<HealthDayForm initialDate={date} />);
}

function HealthDayForm({ initialDate }: { initialDate?: LocalDate }) {
  const { t } = useTranslation();
  const tracking = useTracking();
  const { editor, control, isDirty, saveDay } = useHealthDayForm(initialDate);
  const heading = useHealthDayHeading();
  const hints = useFieldHints(editor.date);
  const hasSleepFields = tracking.sleep || !tracking.steps;
  return (
    <DailyFormLayout
      editor={editor}
      title={heading.label}
      area={heading.area}
      emptyMessage={isDirty ? undefined : t('typedHealth.nothingTyped')}
      onSave={saveDay}
    >
      {hasSleepFields && (
        <Column gap="xs">
          <Row gap="md" align="flex-start">
            <Column grow>
              <FormTextField
                control={control}
                name="hours"
                label={t('typedHealth.sleepHours')}
                unit={t('units.h')}
                inputMode="decimal"
                autoFocus={!editor.record}
              />
            </Column>
            <Column grow>
              <FormTextField
                control={control}
                name="minutes"
                label={t('typedHealth.sleepMinutes')}
                unit={t('units.min')}
                inputMode="numeric"
              />
            </Column>
          </Row>
          <Text variant="caption" tone="textMuted">
            {hints.sleep}
          </Text>
        </Column>
      )}
      {(tracking.steps || !tracking.sleep) && (
        <Column gap="xs">
          <FormTextField
            control={control}
            name="steps"
            label={t('health.steps')}
            autoFocus={!editor.record && !hasSleepFields}
            inputMode="numeric"
          />
          <Text variant="caption" tone="textMuted">
            {hints.steps}
          </Text>
        </Column>
      )}
    </DailyFormLayout>
  );
}

/** Where a health app has a reading, the hint says which of the two values counts. */
function useFieldHints(date: LocalDate): { sleep: string; steps: string } {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormat();
  const today = useCalendarDate();
  const { steps = null, sleepMin = null } =
    useImportedHealthDays().find((day) => day.date === date) ?? {};

  function getStepsHint(): string {
    if (steps === null) return t('typedHealth.stepsHint');
    if (date === today) return t('typedHealth.stepMinimum');
    return t('typedHealth.imported', {
      value: t('stats.stepCount', { steps: formatNumber(steps) }),
    });
  }

  return {
    sleep:
      sleepMin === null
        ? t('typedHealth.sleepHint')
        : t('typedHealth.imported', { value: formatDuration(sleepMin) }),
    steps: getStepsHint(),
  };
}
