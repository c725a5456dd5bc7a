import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toFailure } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { useFormat } from '@/hooks/useFormat';
import { showToast } from '@/stores/overlays';

import { useRequestCode } from './useRequestCode';

export function EmailAddressScreen() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const navigation = useNavigation();
  const requestCode = useRequestCode();
  const invalidMessage = t('welcome.emailInvalid');
  const addressSchema = z.email({ pattern: z.regexes.unicodeEmail, message: invalidMessage });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({ email: z.string().normalize('NFKC').trim().toLowerCase().pipe(addressSchema) }),
    ),
    defaultValues: { email: '' },
  });

  const sendCode = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      navigation.navigate('EmailCode', { email });
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code === 'sign_in_mail_already_sent') {
        showToast({ message: formatFailure(failure) });
        navigation.navigate('EmailCode', { email });
        return;
      }
      const isAddressRejected = failure.code === 'validation_failed';
      setError('email', { message: isAddressRejected ? invalidMessage : formatFailure(failure) });
    }
  });

  return (
    <StackScreen
      area="coach"
      footer={
        <Button
          label={t('welcome.sendCode')}
          isLoading={formState.isSubmitting}
          onPress={sendCode}
        />
      }
    >
      <ScreenIntroduction title={t('welcome.emailTitle')} message={t('welcome.emailHelp')} />
      <FormTextField
        control={control}
        name="email"
        label={t('welcome.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
    </StackScreen>
  );
}
