import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Text } from '@/components/ui/Text';
import { collapseWhitespace } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet, openSheet } from '@/stores/overlays';

import { ProfileFormSheet } from './ProfileFormSheet';

export function openDisplayNameForm(): void {
  openSheet(<DisplayNameForm />);
}

/** Saving an empty field removes the name. */
function DisplayNameForm() {
  const { t } = useTranslation();
  const { updateAccount } = useWrites();
  const displayName = useAccount((account) => account.displayName);
  const { maxLength } = bounds.AccountPatch.displayName;
  const nameSchema = z
    .string()
    .overwrite(collapseWhitespace)
    .max(maxLength, t('validation.tooLong', { maxLength }));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: displayName ?? '' },
  });

  const submit = handleSubmit(async ({ name }) => {
    if (await updateAccount({ displayName: name || null })) closeSheet();
  });

  const fields = (
    <FormTextField
      control={control}
      name="name"
      label={t('myCoach.name.title')}
      autoFocus
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={() => submit()}
    />
  );
  return (
    <ProfileFormSheet
      title={t('myCoach.name.question')}
      form={{ fields, submit, isDirty: formState.isDirty }}
    >
      <Text variant="caption" tone="textMuted">
        {t('myCoach.name.explanation')}
      </Text>
    </ProfileFormSheet>
  );
}
