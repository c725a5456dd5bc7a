import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { ConsentSheet } from '@/components/privacy/ConsentSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';
import { useSyncFailure } from '@/hooks/useSyncStatus';
import { openSheet } from '@/stores/overlays';

export function RecapActions({ setId }: { setId: string }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const hasAiConsent = useAccount((account) => account.hasAiConsent);
  const isAtLimit = useRemainingAiUses() === 0;
  const { mutate: endWeek, variables: ending, isPending, error, reset } = useEndWeek(setId);
  const failure = error && toFailure(error);
  const canSync = useSyncFailure() === null;

  const clearFailure = useEffectEvent(() => error && reset());
  // A failure from the time without a connection no longer applies once it is back.
  useEffect(() => {
    if (canSync) clearFailure();
  }, [canSync]);

  function startRecap(): void {
    if (hasAiConsent) endWeek('recap');
    else openSheet(<ConsentSheet onAgree={() => endWeek('recap')} />);
  }

  return (
    <Column gap="xs">
      <Button
        label={t('goals.recap.start')}
        icon="chat-outline"
        tone="goal"
        isLoading={isPending && ending === 'recap'}
        isDisabled={isPending || isAtLimit}
        onPress={startRecap}
      />
      {failure ? (
        <Text variant="caption" tone="danger" align="center" role="alert">
          {failure.code === 'model_unavailable'
            ? t('goals.recap.unavailable')
            : formatFailure(failure)}
        </Text>
      ) : (
        <Text variant="caption" tone="textMuted" align="center">
          {t(isAtLimit ? 'errors.ai_limit_reached' : 'goals.recap.cost')}
        </Text>
      )}
      <Button
        label={t('goals.recap.close')}
        variant="text"
        tone="goal"
        isLoading={isPending && ending === 'close'}
        isDisabled={isPending}
        onPress={() => endWeek('close')}
      />
    </Column>
  );
}

function useEndWeek(setId: string) {
  const navigation = useNavigation();
  const { api, replica } = useAccountSession();
  const params = { path: { id: setId } };

  async function requestRecap(): Promise<void> {
    const { records, aiUsage } = await readData(api.POST('/goal-sets/{id}/recap', { params }));
    replica.mergeServerChanges({ records, account: { ...replica.getServerAccount(), aiUsage } });
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Chat' }));
  }

  async function closeWeek(): Promise<void> {
    const goals = await readData(api.POST('/goal-sets/{id}/close', { params }));
    replica.mergeServerChanges({ records: { goals } });
    if (navigation.isFocused()) navigation.navigate('PickGoals');
  }

  return useMutation({
    async mutationFn(ending: 'recap' | 'close') {
      // Queued check-ins and consent must reach the server before it computes the results.
      await replica.synchronize();
      await (ending === 'recap' ? requestRecap() : closeWeek());
    },
  });
}
