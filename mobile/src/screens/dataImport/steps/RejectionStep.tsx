import { useTranslation } from 'react-i18next';

import { isRetryable, type Failure } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';

interface RejectionStepProps {
  fileName?: string;
  failure: Failure;
  onRetry?(): Promise<void>;
  onChooseFile(): Promise<void>;
  onShowSources(): void;
}

export function RejectionStep({ fileName, failure, onRetry, ...props }: RejectionStepProps) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const mainAction =
    onRetry && isRetryable(failure)
      ? { label: t('common.retry'), onPress: onRetry }
      : { label: t('dataImport.chooseAnother'), onPress: props.onChooseFile };
  const footer = (
    <>
      <Button {...mainAction} tone="profile" />
      <Button
        label={t('dataImport.showSources')}
        variant="text"
        tone="profile"
        onPress={props.onShowSources}
      />
    </>
  );
  return (
    <StackScreen area="profile" footer={footer}>
      <Column grow justify="center" role="status">
        <EmptyState
          icon={failure.code === 'network_unavailable' ? 'cloud-off-outline' : 'file-alert-outline'}
          area="profile"
          title={t('dataImport.rejectedTitle')}
          message={formatFailure(failure)}
        />
        <Text variant="caption" tone="textMuted" align="center">
          {joinDetails([fileName, t('dataImport.nothingStored')])}
        </Text>
      </Column>
    </StackScreen>
  );
}
