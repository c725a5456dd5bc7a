import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';

import { useAccountDeletion } from './useAccountDeletion';

const CONTENTS = [
  { name: 'entries', icon: 'notebook-outline' },
  { name: 'chat', icon: 'chat-outline' },
  { name: 'habits', icon: 'account-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  return (
    <StackScreen area="danger" footer={<DeletionControls />}>
      <ScreenIntroduction title={t('deletion.title')} message={t('deletion.introduction')} />
      {/* Shown on Basic too, because the store may still be retrying a failed renewal. */}
      <Notice
        icon="credit-card-outline"
        area="weight"
        title={t('deletion.subscriptionTitle')}
        message={t('deletion.subscriptionMessage')}
        link={{ label: t('paywall.manage'), onPress: () => billing.openSubscriptionManagement() }}
      />
      <Section title={t('deletion.contentsTitle')}>
        {CONTENTS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} area="danger" title={t(`deletion.contents.${name}`)} />
        ))}
      </Section>
    </StackScreen>
  );
}

function DeletionControls() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const navigation = useNavigation();
  const { requestDeletion, isDeleting, failure } = useAccountDeletion();
  return (
    <>
      {failure && (
        <Text variant="label" tone="danger" align="center" role="alert">
          {formatFailure(failure)}
        </Text>
      )}
      <Button
        label={t('deletion.action')}
        tone="danger"
        isLoading={isDeleting}
        onPress={requestDeletion}
      />
      <Button
        label={t('deletion.exportFirst')}
        variant="text"
        tone="text"
        isDisabled={isDeleting}
        onPress={() => navigation.navigate('DataExport')}
      />
    </>
  );
}
