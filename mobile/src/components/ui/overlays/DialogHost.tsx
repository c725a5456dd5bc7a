import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useBackButton } from '@/hooks/useBackButton';
import { answerDialog, useOverlays, type DialogOptions } from '@/stores/overlays';
import { durations, sizes, spacing } from '@/theme/tokens';

import { Button } from '../Button';
import { Card } from '../Card';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';

export function DialogHost() {
  const dialog = useOverlays((state) => state.dialog);
  return dialog && <Dialog {...dialog} />;
}

function Dialog({ title, message, isDestructive, isCancelPreferred, ...labels }: DialogOptions) {
  const { t } = useTranslation();
  const cancelDialog = () => answerDialog(false);
  const confirm = { label: labels.confirmLabel, onPress: () => answerDialog(true) };
  const cancel = { label: labels.cancelLabel ?? t('common.cancel'), onPress: cancelDialog };
  const [primary, secondary] = isCancelPreferred ? [cancel, confirm] : [confirm, cancel];
  useBackButton(cancelDialog);
  return (
    <Animated.View
      entering={FadeIn.duration(durations.fast)}
      role="alertdialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <Backdrop onPress={cancelDialog} />
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
          <Text variant="subtitle" align="center" role="heading">
            {title}
          </Text>
          <Text tone="textMuted" align="center">
            {message}
          </Text>
        </ScrollView>
        <Column gap="xs">
          <Button {...primary} tone={isDestructive ? 'danger' : 'accent'} />
          <Button {...secondary} variant="text" tone="text" />
        </Column>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: '90%',
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingBottom: spacing.md,
  },
  text: { gap: spacing.sm },
});
