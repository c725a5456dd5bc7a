import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import {
  useController,
  useForm,
  type FieldValues,
  type UseFormHandleSubmit,
} from 'react-hook-form';
import { z } from 'zod';

import { Stepper } from '@/components/ui/fields/Stepper';
import { useFieldSchemas, type NumberFieldRule } from '@/hooks/useFieldSchemas';

/** Fields whose buttons belong to the caller: a page's footer, or a sheet. */
export interface ProfileForm {
  fields: ReactElement;
  isDirty: boolean;
  /** Passes valid input to `onSubmit` and resolves to true, or shows the error. */
  submit(): Promise<boolean>;
}

export interface StepperFormOptions {
  rule: NumberFieldRule;
  step: number;
  startValue: number;
  initialText: string;
  isLabelHidden?: boolean;
  /** A check of the text whose error has priority over that of `rule`. */
  precheck?: z.ZodString;
  onSubmit(value: number): unknown;
  /** Makes the field optional: an empty one calls this in place of `onSubmit`. */
  onSubmitEmpty?(): void;
}

export async function submitForm<Input extends FieldValues, Output>(
  handleSubmit: UseFormHandleSubmit<Input, Output>,
  onValid: (values: Output) => unknown,
): Promise<boolean> {
  let isValid = true;
  await handleSubmit(onValid, () => (isValid = false))();
  return isValid;
}

export function useStepperForm(options: StepperFormOptions): ProfileForm {
  const { rule, precheck = z.string() } = options;
  const { buildNumberSchema } = useFieldSchemas();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: precheck.pipe(buildNumberSchema(rule)) })),
    defaultValues: { value: options.initialText },
  });
  const { field, fieldState } = useController({ control, name: 'value' });

  async function submit(): Promise<boolean> {
    if (options.onSubmitEmpty && field.value.trim() === '') {
      options.onSubmitEmpty();
      return true;
    }
    return submitForm(handleSubmit, ({ value }) => options.onSubmit(value));
  }

  return {
    fields: (
      <Stepper
        rule={rule}
        isLabelHidden={options.isLabelHidden}
        step={options.step}
        startValue={options.startValue}
        value={field.value}
        error={fieldState.error?.message}
        autoFocus={options.initialText === '' && !options.onSubmitEmpty}
        onChange={field.onChange}
      />
    ),
    isDirty: fieldState.isDirty,
    submit,
  };
}
