import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/tokens';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** The last line of a footer's small print. */
export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row justify="center" wrap style={styles.row}>
      {DOCUMENTS.map((document) => (
        <Touchable
          key={document}
          role="link"
          onPress={() => navigation.navigate('Legal', { document })}
        >
          <Text variant="caption" tone="textMuted" align="center" style={styles.link}>
            {t(`welcome.${document}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets are taller than their text, and extend over the neighbouring space.
  row: { columnGap: spacing.md, marginTop: -spacing.lg, marginBottom: -spacing.md },
  link: { textDecorationLine: 'underline' },
});
