import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';

import { EmptyState } from '../../EmptyState';
import { Column } from '../../Stack';
import { Text } from '../../Text';
import { RECORD_APPEARANCES } from '../recordAppearances';

/** Fills the space that search results and items take later. */
export function NoItems() {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isSmallWindow = useIsSmallWindow();
  const message = t('foods.emptyMessage');
  if (isKeyboardVisible) return null;
  return (
    <Column justify="center" style={styles.container}>
      {isSmallWindow ? (
        <Text variant="caption" tone="textMuted" align="center">
          {message}
        </Text>
      ) : (
        <EmptyState {...RECORD_APPEARANCES.meals} title={t('foods.emptyTitle')} message={message} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
