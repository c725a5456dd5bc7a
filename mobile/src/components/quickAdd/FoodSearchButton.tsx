import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

/** Looks like the search field of the Meal form, which it opens. */
export function FoodSearchButton(props: { onPress(): void; accessory?: ReactNode }) {
  const { t } = useTranslation();
  const { surface: backgroundColor, border: borderColor } = useTheme().colors;
  return (
    <Row style={[styles.field, { backgroundColor, borderColor }]}>
      <Touchable
        aria-label={t('quickAdd.searchFood')}
        onPress={props.onPress}
        style={styles.button}
      >
        <Row gap="md">
          <Icon name="magnify" tone="textMuted" />
          <Text tone="textMuted" style={styles.placeholder}>
            {t('quickAdd.searchFood')}
          </Text>
        </Row>
      </Touchable>
      {props.accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingRight: spacing.xs, borderRadius: radius.pill, borderWidth: sizes.border },
  button: { flex: 1, minHeight: sizes.control, paddingLeft: spacing.lg },
  placeholder: { flexShrink: 1 },
});
