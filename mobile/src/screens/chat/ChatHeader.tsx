import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Logo } from '@/components/ui/Logo';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useOpenPaywall } from '@/hooks/useFeature';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';
import { sizes, spacing } from '@/theme/tokens';

export function ChatHeader() {
  const { t } = useTranslation();
  const remainingUses = useRemainingAiUses();
  const openPaywall = useOpenPaywall();
  return (
    <Row gap="md" style={styles.header}>
      <Logo size="sm" />
      <Column grow>
        <Text variant="subtitle" role="heading">
          {t('common.appName')}
        </Text>
      </Column>
      <Chip
        icon="creation"
        label={t('chat.remainingUses', { count: remainingUses })}
        onPress={openPaywall}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
});
