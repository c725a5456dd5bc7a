import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { AppError } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAuth } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';

export function SignInButtons() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const navigation = useNavigation();
  const { appleSignIn, AppleSignInButton, device } = useServices();
  const api = useAuth((state) => state.publicApi);
  const completeSignIn = useAuth((state) => state.completeSignIn);

  const { data: isAppleAvailable = false } = useQuery({
    queryKey: ['transient', 'isAppleSignInAvailable'],
    queryFn: () => appleSignIn.isAvailable(),
    networkMode: 'always',
  });
  const signIn = useMutation({
    async mutationFn() {
      const credential = await appleSignIn.requestCredential();
      if (!credential) return;
      const body = { ...credential, ...device.getSettings() };
      await completeSignIn(await readData(api.POST('/auth/apple', { body })));
    },
    networkMode: 'always',
  });

  return (
    <Column gap="md">
      {signIn.isError && (
        <Text variant="label" tone="danger" align="center" role="alert">
          {signIn.error instanceof AppError
            ? formatFailure(signIn.error)
            : t('errors.apple_token_invalid')}
        </Text>
      )}
      {signIn.isPending && (
        <Button label={t('welcome.signingIn')} tone="text" isLoading onPress={signIn.mutate} />
      )}
      {isAppleAvailable && !signIn.isPending && (
        <AppleSignInButton onPress={() => signIn.mutate()} />
      )}
      <Button
        label={t('welcome.continueWithEmail')}
        icon="email-outline"
        variant={isAppleAvailable ? 'outlined' : 'filled'}
        tone={isAppleAvailable ? 'text' : 'accent'}
        isDisabled={signIn.isPending}
        onPress={() => navigation.navigate('EmailAddress')}
      />
    </Column>
  );
}
