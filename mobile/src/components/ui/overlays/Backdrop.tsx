import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { fixedColors } from '@/theme/palettes';
import { withOpacity } from '@/theme/theme';
import { opacity } from '@/theme/tokens';

import { useSinglePress } from '../useSinglePress';

export function Backdrop({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const handlePress = useSinglePress(onPress);
  return (
    <Pressable
      role="button"
      aria-label={t('common.close')}
      onPress={handlePress}
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    />
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: withOpacity(fixedColors.black, opacity.backdrop) },
});
