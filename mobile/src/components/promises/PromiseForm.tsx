import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOpenPaywall } from '@/hooks/useFeature';

import { Button } from '../Button';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';
import { FormTextField } from '../fields/FormTextField';
import { IconButton } from '../IconButton';
import { SheetFooter } from '../overlays/SheetFooter';
import { SheetTitle } from '../overlays/SheetTitle';
import { SwitchRow } from '../SwitchRow';
import { AlarmFields } from './AlarmFields';
import { ScheduleFields } from './ScheduleFields';
import { usePromiseForm, type PromiseFormProps } from './usePromiseForm';

export function PromiseForm(props: PromiseFormProps) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { form, savePromise, deletePromise } = usePromiseForm(props);
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const active = useController({ control, name: 'active' }).field;
  useDiscardGuard(isDirty);

  // The Paywall replaces the sheet, which would discard the input.
  const saveAndOpenPaywall = handleSubmit(async (values) => {
    if (await savePromise(values)) openPaywall();
  });

  return (
    <>
      <SheetTitle
        title={t(props.promise ? 'entries.types.promises' : 'promises.new')}
        badge={RECORD_APPEARANCES.promises}
        accessory={
          props.promise && (
            <IconButton
              icon="trash-can-outline"
              label={t('common.delete')}
              tone="danger"
              onPress={deletePromise}
            />
          )
        }
      />
      <FormTextField
        control={control}
        name="title"
        label={t('promises.form.title')}
        placeholder={t('promises.form.titleExample')}
        returnKeyType="done"
      />
      <ScheduleFields control={control} />
      <AlarmFields control={control} onUpgrade={isDirty ? saveAndOpenPaywall : openPaywall} />
      {props.promise && (
        <SwitchRow
          icon="pause"
          area="goal"
          title={t('promises.form.pause')}
          subtitle={t('promises.form.pauseHint')}
          value={!active.value}
          onChange={(isPaused) => active.onChange(!isPaused)}
        />
      )}
      <SheetFooter>
        <Button label={t('common.save')} tone="goal" onPress={handleSubmit(savePromise)} />
      </SheetFooter>
    </>
  );
}
