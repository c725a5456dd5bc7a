import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas, type NumberFieldRule } from '@/hooks/useFieldSchemas';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';

import { Button } from '../Button';
import { Chip } from '../Chip';
import { Stepper } from '../fields/Stepper';
import { SheetTitle } from '../overlays/SheetTitle';
import { Row } from '../Stack';
import { Text } from '../Text';
import { TARGET_APPEARANCES, type TargetName } from './targetAppearances';

interface TargetFormProps {
  name: TargetName;
  rule: NumberFieldRule;
  step: number;
  initialText: string;
  startValue: number;
  suggestion?: { label: string; text: string };
  /** Converts the typed number, when its unit is not the stored one. */
  toStoredValue?(value: number): number;
}

export function TargetForm({ name, rule, suggestion, toStoredValue, ...props }: TargetFormProps) {
  const { t } = useTranslation();
  const { updateProfile } = useWrites();
  const { buildNumberSchema } = useFieldSchemas();
  const appearance = TARGET_APPEARANCES[name];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: buildNumberSchema(rule) })),
    defaultValues: { value: props.initialText },
  });
  const { field, fieldState } = useController({ control, name: 'value' });
  useDiscardGuard(fieldState.isDirty);

  const saveTarget = handleSubmit(async ({ value }) => {
    if (await updateProfile({ [name]: toStoredValue?.(value) ?? value })) closeSheet();
  });

  return (
    <>
      <SheetTitle title={t('targets.title')} badge={appearance} />
      <Stepper
        rule={rule}
        step={props.step}
        startValue={props.startValue}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {suggestion && (
        <Row>
          <Chip
            icon="auto-fix"
            area={appearance.area}
            label={suggestion.label}
            onPress={() => field.onChange(suggestion.text)}
          />
        </Row>
      )}
      <Text variant="caption" tone="textMuted">
        {t('targets.appliesFromToday')}
      </Text>
      <Button label={t('common.save')} tone={appearance.area} onPress={saveTarget} />
    </>
  );
}
