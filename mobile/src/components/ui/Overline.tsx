import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';

import { Text } from './Text';

/** The small label in capitals above a card's headline. */
export function Overline({ area, children }: { area: Area; children: string }) {
  return (
    <Text variant="caption" weight="semibold" tone={area} style={styles.text}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, textTransform: 'uppercase' } });
