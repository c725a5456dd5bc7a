import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Stepper } from '@/components/ui/fields/Stepper';
import { IconButton } from '@/components/ui/IconButton';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import type { GoalProposal } from '@/domain/goals/goals';
import { parseNumber } from '@/domain/numbers';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { closeSheet } from '@/stores/overlays';

import { GOAL_APPEARANCES } from './goalAppearances';

/** A manual goal's target is one check-in a day, and its form has no target field. */
const MANUAL_RANGE = { minimum: 1, maximum: 1, step: 1, displayUnitSize: 1 };
const TARGET_PLACEHOLDER = '{target}';
/** Includes one decimal or group separator, as in 7.5 or 7,000. */
const LAST_NUMBER = /\d+([.,'’\s]\d+)?(?=\D*$)/;

interface GoalProposalFormProps {
  proposal: GoalProposal;
  onSave(proposal: GoalProposal): void;
  onRemove?(): void;
}

export function GoalProposalForm({ proposal, onSave, onRemove }: GoalProposalFormProps) {
  const { t } = useTranslation();
  const { control, stepperProps, submitProposal } = useProposalForm(proposal, (edited) => {
    onSave(edited);
    closeSheet();
  });
  const appearance = GOAL_APPEARANCES[proposal.metric];

  function removeProposal(): void {
    onRemove?.();
    closeSheet();
  }

  return (
    <>
      <SheetTitle
        title={t('entries.types.goals')}
        badge={appearance}
        accessory={
          onRemove && (
            <IconButton
              icon="trash-can-outline"
              label={t('common.delete')}
              tone="danger"
              onPress={removeProposal}
            />
          )
        }
      />
      {proposal.targetRange && <Stepper {...stepperProps} />}
      <FormTextField
        control={control}
        name="title"
        label={t('goals.editor.name')}
        placeholder={t('goals.editor.namePlaceholder')}
      />
      <SheetFooter>
        <Button label={t('common.save')} tone={appearance.area} onPress={submitProposal} />
      </SheetFooter>
    </>
  );
}

function useProposalForm(proposal: GoalProposal, onSubmit: (proposal: GoalProposal) => void) {
  const { t } = useTranslation();
  const { formatInputNumber, formatNumber } = useFormat();
  const { buildNumberSchema, buildTextSchema } = useFieldSchemas();
  const { minimum, maximum, step, displayUnitSize } = proposal.targetRange ?? MANUAL_RANGE;
  const startValue = proposal.target / displayUnitSize;
  const rule = {
    minimum: minimum / displayUnitSize,
    maximum: maximum / displayUnitSize,
    isInteger: displayUnitSize === 1,
    label: t('goals.editor.target'),
  };
  const { control, handleSubmit, getValues, setValue } = useForm({
    resolver: zodResolver(
      z.object({ title: buildTextSchema(bounds.GoalWrite.title), target: buildNumberSchema(rule) }),
    ),
    defaultValues: { title: proposal.title, target: formatInputNumber(startValue, 2) },
  });
  const { field, fieldState } = useController({ control, name: 'target' });
  useDiscardGuard(useFormState({ control }).isDirty);

  /** The title follows the target, unless the user has reworded it. */
  function changeTarget(text: string): void {
    field.onChange(text);
    const parsed = parseNumber(text, rule);
    const { titleTemplate } = proposal;
    const typedTemplate = getValues('title').replace(LAST_NUMBER, TARGET_PLACEHOLDER);
    if (parsed.status !== 'valid' || typedTemplate !== titleTemplate) return;
    const amount = rule.isInteger ? formatNumber(parsed.value) : formatInputNumber(parsed.value, 2);
    setValue('title', titleTemplate.replace(TARGET_PLACEHOLDER, amount));
  }

  return {
    control,
    stepperProps: {
      rule,
      startValue,
      step: step / displayUnitSize,
      value: field.value,
      error: fieldState.error?.message,
      onChange: changeTarget,
    },
    submitProposal: handleSubmit(({ title, target }) => {
      const isTargetUnchanged = target === startValue;
      const adjustment = isTargetUnchanged ? proposal.adjustment : null;
      onSubmit({ ...proposal, title, target: target * displayUnitSize, adjustment });
    }),
  };
}
