import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';

import type { ProfileForm } from './useStepperForm';

interface ProfileFormSheetProps {
  title: string;
  form: Omit<ProfileForm, 'submit'> & { submit(): unknown };
  /** Shown between the fields and the Save button. */
  children?: ReactNode;
}

export function ProfileFormSheet({ title, form, children }: ProfileFormSheetProps) {
  const { t } = useTranslation();
  useDiscardGuard(form.isDirty);
  return (
    <>
      <SheetTitle title={title} />
      {form.fields}
      {children}
      <SheetFooter>
        <Button
          label={t('common.save')}
          tone="profile"
          onPress={form.isDirty ? form.submit : closeSheet}
        />
      </SheetFooter>
    </>
  );
}

/** Returns a function that saves `changes` and then closes the sheet. */
export function useSaveProfile(): (changes: Schemas['ProfilePatch']) => Promise<void> {
  const { updateProfile } = useWrites();
  return async (changes) => {
    if (await updateProfile(changes)) closeSheet();
  };
}
