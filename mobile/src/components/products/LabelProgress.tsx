import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { isRetryable, type Failure } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { useToneColor } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const PHOTO_HEIGHT_SHARE = 0.36;

interface LabelProgressProps {
  photoUri: string;
  failure?: Failure;
  onRetry(): void;
  onRetake(): void;
  onTypeInstead(): void;
}

/** The label's photo while the model reads it, or with the reason why it could not. */
export function LabelProgress({ photoUri, failure, ...actions }: LabelProgressProps) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const color = useToneColor('meal');
  const height = useWindowDimensions().height * PHOTO_HEIGHT_SHARE;
  return (
    <>
      <Image source={{ uri: photoUri }} cachePolicy="none" style={[styles.photo, { height }]} />
      {failure ? (
        <>
          <Notice
            icon="alert-circle-outline"
            area="weight"
            title={t('products.label.failed')}
            message={formatFailure(failure)}
          />
          <SheetFooter>
            {isRetryable(failure) ? (
              <Button tone="meal" label={t('common.retry')} onPress={actions.onRetry} />
            ) : (
              <Button tone="meal" label={t('products.label.retake')} onPress={actions.onRetake} />
            )}
            <Button
              variant="text"
              tone="meal"
              label={t('products.typeLabel')}
              onPress={actions.onTypeInstead}
            />
          </SheetFooter>
        </>
      ) : (
        <Row gap="sm" justify="center" role="status">
          <ActivityIndicator color={color} />
          <Text weight="semibold">{t('products.label.reading')}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radius.sheet } });
