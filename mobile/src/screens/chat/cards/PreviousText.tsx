import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A value that a change replaced or removed. */
export function PreviousText({ children }: { children: string }) {
  const { t } = useTranslation();
  return (
    <Text
      variant="caption"
      tone="textMuted"
      aria-label={t('cards.updatedFrom', { value: children })}
      style={styles.previous}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ previous: { textDecorationLine: 'line-through' } });
