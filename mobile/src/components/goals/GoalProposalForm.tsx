import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Stepper } from '@/components/ui/fields/Stepper';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import type { GoalProposal } from '@/domain/goals/goals';
import { parseNumber } from '@/domain/numbers';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { closeSheet } from '@/stores/overlays';

import { GOAL_APPEARANCES } from './goalAppearances';
import { useGoalTitle } from './useGoalTitle';

/** A manual goal's target is one check-in a day, and its form has no target field. */
const MANUAL_RANGE = { minimum: 1, maximum: 1, step: 1, displayUnitSize: 1 };

interface GoalProposalFormProps {
  proposal: GoalProposal;
  onSave(proposal: GoalProposal): void;
  onRemove?(): void;
}

export function GoalProposalForm({ proposal, onSave, onRemove }: GoalProposalFormProps) {
  const { t } = useTranslation();
  const { control, derivedTitle, stepperProps, submitProposal } = useProposalForm(
    proposal,
    (edited) => {
      onSave(edited);
      closeSheet();
    },
  );
  const appearance = GOAL_APPEARANCES[proposal.metric];

  function removeProposal(): void {
    onRemove?.();
    closeSheet();
  }

  return (
    <>
      <SheetTitle
        title={proposal.targetRange ? derivedTitle : t('entries.types.goals')}
        badge={appearance}
        accessory={onRemove && <DeleteButton onPress={removeProposal} />}
      />
      {proposal.targetRange ? (
        <Stepper {...stepperProps} />
      ) : (
        <FormTextField
          control={control}
          name="title"
          label={t('goals.editor.name')}
          placeholder={t('goals.editor.namePlaceholder')}
        />
      )}
      <SheetFooter>
        <Button label={t('common.save')} tone={appearance.area} onPress={submitProposal} />
      </SheetFooter>
    </>
  );
}

function useProposalForm(proposal: GoalProposal, onSubmit: (proposal: GoalProposal) => void) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const getTitle = useGoalTitle();
  const { buildNumberSchema, buildTextSchema } = useFieldSchemas();
  const { minimum, maximum, step, displayUnitSize } = proposal.targetRange ?? MANUAL_RANGE;
  const startValue = proposal.target / displayUnitSize;
  const rule = {
    minimum: minimum / displayUnitSize,
    maximum: maximum / displayUnitSize,
    isInteger: displayUnitSize === 1,
    label: t('goals.editor.target'),
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ title: buildTextSchema(bounds.GoalWrite.title), target: buildNumberSchema(rule) }),
    ),
    defaultValues: { title: proposal.title, target: formatInputNumber(startValue, 2) },
  });
  const { field, fieldState } = useController({ control, name: 'target' });
  useDiscardGuard(useFormState({ control }).isDirty);

  const typedTarget = parseNumber(field.value, rule);
  const target =
    typedTarget.status === 'valid' ? typedTarget.value * displayUnitSize : proposal.target;

  return {
    control,
    derivedTitle: getTitle({ ...proposal, target }),
    stepperProps: {
      rule,
      startValue,
      step: step / displayUnitSize,
      value: field.value,
      error: fieldState.error?.message,
      onChange: field.onChange,
    },
    submitProposal: handleSubmit(({ title }) => {
      const adjustment = target === proposal.target ? proposal.adjustment : null;
      onSubmit({
        ...proposal,
        title: getTitle({ ...proposal, title, target }),
        target,
        adjustment,
      });
    }),
  };
}
