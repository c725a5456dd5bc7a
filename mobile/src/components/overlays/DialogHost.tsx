import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBackButton } from '@/hooks/useBackButton';
import { answerDialog, useOverlays, type DialogOptions } from '@/stores/overlays';
import { sizes, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';

export function DialogHost() {
  const dialog = useOverlays((state) => state.dialog);
  return dialog && <Dialog {...dialog} />;
}

function Dialog({ title, message, confirmLabel, cancelLabel, isDestructive }: DialogOptions) {
  const { t } = useTranslation();
  const cancelDialog = () => answerDialog(false);
  useBackButton(cancelDialog);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Backdrop onPress={cancelDialog} />
      <Card style={styles.card}>
        <Column gap="sm">
          <Text variant="subtitle" align="center" role="heading">
            {title}
          </Text>
          <Text tone="textMuted" align="center">
            {message}
          </Text>
        </Column>
        <Column gap="xs">
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'danger' : 'accent'}
            onPress={() => answerDialog(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            tone="text"
            onPress={cancelDialog}
          />
        </Column>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
  },
});
