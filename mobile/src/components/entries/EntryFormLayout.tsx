import type { ReactNode } from 'react';
import { useController, useFormState, type Control, type FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import type { EntryCollection } from '@/domain/collections';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { RECORD_APPEARANCES } from './recordAppearances';
import { TimeChipTitle } from './TimeChipTitle';

interface EntryFormLayoutProps<Input extends { at: Date }, Output> {
  editor: { collection: EntryCollection; timezone: string; deleteEntry?: () => void };
  control: Control<Input, unknown, Output>;
  onSave(): void;
  children: ReactNode;
}

export function EntryFormLayout<Input extends { at: Date }, Output>({
  editor,
  control,
  onSave,
  children,
}: EntryFormLayoutProps<Input, Output>) {
  const { t } = useTranslation();
  const { area } = RECORD_APPEARANCES[editor.collection];
  const time = useController({ control, name: 'at' as FieldPath<Input> });
  useDiscardGuard(useFormState({ control }).isDirty);
  return (
    <>
      <TimeChipTitle
        title={t(`entries.types.${editor.collection}`)}
        value={time.field.value}
        timezone={editor.timezone}
        error={time.fieldState.error?.message}
        onChange={time.field.onChange}
        accessory={editor.deleteEntry && <DeleteButton onPress={editor.deleteEntry} />}
      />
      {children}
      <SheetFooter>
        <Button label={t('common.save')} tone={area} onPress={onSave} />
      </SheetFooter>
    </>
  );
}
