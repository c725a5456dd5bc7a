import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { bounds } from '@/api/generated/bounds';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { foldText } from '@/domain/text';
import { useAuth } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';
import { sizes, spacing, typography } from '@/theme/tokens';

import { useRequestCode } from './useRequestCode';

const CODE_PATTERN = new RegExp(`^\\d{${bounds.EmailVerification.code.maxLength}}$`);

/** The mail's link opens this screen with `code` and `token`. */
export function EmailCodeScreen({
  route,
}: StaticScreenProps<{ email: string; code?: string; token?: string }>) {
  const { email, code: linkedCode = '', token } = route.params;
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { device } = useServices();
  const api = useAuth((state) => state.publicApi);
  const completeSignIn = useAuth((state) => state.completeSignIn);
  const requestCode = useRequestCode();
  const codeSchema = z
    .string()
    .overwrite(foldText)
    .regex(CODE_PATTERN, t('welcome.codeIncomplete'));
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(z.object({ code: codeSchema })),
    values: { code: linkedCode },
  });

  const verifyCode = handleSubmit(async ({ code }) => {
    try {
      const body = { email, code, token, ...device.getSettings() };
      await completeSignIn(await readData(api.POST('/auth/email/verify', { body })));
    } catch (error) {
      setError('code', { message: formatFailure(toFailure(error)) });
    }
  });

  const completeCode = codeSchema.safeParse(useWatch({ control, name: 'code' })).data;
  const submitCompleteCode = useEffectEvent(() => void verifyCode());
  useEffect(() => {
    if (completeCode) submitCompleteCode();
  }, [completeCode, token]);

  async function resendCode(): Promise<void> {
    try {
      await requestCode(email);
      reset({ code: '' });
      showToast({ message: t('welcome.codeResent') });
    } catch (error) {
      showToast({ message: formatFailure(toFailure(error)) });
    }
  }

  return (
    <StackScreen
      area="coach"
      footer={
        <Button
          label={t('welcome.signIn')}
          isLoading={formState.isSubmitting}
          onPress={verifyCode}
        />
      }
    >
      <ScreenIntroduction
        title={t('welcome.codeTitle')}
        message={t('welcome.codeHelp', { email })}
      />
      <FormTextField
        control={control}
        name="code"
        label={t('welcome.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button label={t('welcome.resendCode')} variant="text" onPress={resendCode} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: sizes.badge.lg,
    fontFamily: typography.metric.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
