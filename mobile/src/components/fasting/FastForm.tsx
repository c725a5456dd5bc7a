import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/fields/DateTimeField';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Row } from '@/components/ui/Stack';
import { getFastGoalTime, type FastFields } from '@/domain/fasting/fasting';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { closeSheet } from '@/stores/overlays';

import { PlanControl } from './PlanControl';
import { useFastForm, type FastFormProps } from './useFastForm';
import { useFastFormat } from './useFastFormat';
import { useSaveFast } from './useSaveFast';
import { DeleteRecordButton } from '../entries/DeleteRecordButton';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';

const SUBMIT_LABELS = {
  start: 'fasting.actions.start',
  end: 'fasting.actions.end',
  edit: 'common.save',
  add: 'common.save',
} as const;

export function FastForm(props: FastFormProps) {
  const { t } = useTranslation();
  const { form, timezone, toFields } = useFastForm(props);
  const saveFast = useSaveFast(props);
  const { control } = form;
  const plan = useController({ control, name: 'plan' });
  const start = useController({ control, name: 'startAt', rules: { deps: 'endAt' } });
  const end = useController({ control, name: 'endAt', rules: { deps: 'startAt' } });
  useDiscardGuard(form.formState.isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    if (await saveFast(toFields(values))) closeSheet();
  });

  return (
    <>
      <SheetTitle
        title={t(`fasting.actions.${props.action}`)}
        badge={RECORD_APPEARANCES.fasts}
        accessory={'fast' in props && <DeleteRecordButton collection="fasts" record={props.fast} />}
      />
      <PlanControl value={plan.field.value} onChange={plan.field.onChange} />
      <DateTimeField
        labels={{ date: t('fasting.form.startDate'), time: t('fasting.form.startTime') }}
        value={start.field.value}
        timezone={timezone}
        error={start.fieldState.error?.message}
        onChange={start.field.onChange}
      />
      {end.field.value && (
        <DateTimeField
          labels={{ date: t('fasting.form.endDate'), time: t('fasting.form.endTime') }}
          value={end.field.value}
          timezone={timezone}
          error={end.fieldState.error?.message}
          onChange={end.field.onChange}
        />
      )}
      <FastPreview
        fast={toFields({
          plan: plan.field.value,
          startAt: start.field.value,
          endAt: end.field.value,
        })}
      />
      <SheetFooter>
        <Button label={t(SUBMIT_LABELS[props.action])} tone="fasting" onPress={submitForm} />
      </SheetFooter>
    </>
  );
}

function FastPreview({ fast }: { fast: FastFields }) {
  const { t } = useTranslation();
  const { formatDayAndTime, formatResult } = useFastFormat();
  const { endAt } = fast;
  if (endAt && endAt <= fast.startAt) return null;
  const label = endAt
    ? formatResult({ ...fast, endAt })
    : t('fasting.form.goalPreview', { time: formatDayAndTime(getFastGoalTime(fast)) });
  return (
    <Row justify="center" role="status">
      <Badge
        area="fasting"
        icon={fast.state === 'completed' ? 'check' : 'flag-outline'}
        label={label}
      />
    </Row>
  );
}
