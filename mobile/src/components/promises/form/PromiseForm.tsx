import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useOpenPaywallFromSheet } from '@/hooks/useOpenPaywallFromSheet';

import { AlarmFields } from './AlarmFields';
import { ScheduleFields } from './ScheduleFields';
import { usePromiseForm, type PromiseFormProps } from './usePromiseForm';
import { RECORD_APPEARANCES } from '../../entries/recordAppearances';

export function PromiseForm(props: PromiseFormProps) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywallFromSheet();
  const { form, savePromise, deletePromise } = usePromiseForm(props);
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const active = useController({ control, name: 'active' }).field;
  const isAnyTime = useWatch({ control, name: 'isAnyTime' });
  useDiscardGuard(isDirty);

  function showPaywall(): void {
    openPaywall(<PromiseForm {...props} draft={form.getValues()} />);
  }

  return (
    <>
      <SheetTitle
        title={t(props.promise ? 'entries.types.promises' : 'promises.new')}
        badge={RECORD_APPEARANCES.promises}
        accessory={props.promise && <DeleteButton onPress={deletePromise} />}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('promises.form.title')}
        placeholder={t('promises.form.titleExample')}
        autoFocus={form.getValues('title') === ''}
        returnKeyType="done"
      />
      <ScheduleFields control={control} />
      {!isAnyTime && <AlarmFields control={control} onUpgrade={showPaywall} />}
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
