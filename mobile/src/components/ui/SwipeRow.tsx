import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { Column } from './Stack';

/** Reveals Delete on a left swipe. A screen reader finds Delete in the row's form instead. */
export function SwipeRow({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <Column justify="center" style={styles.action} aria-hidden>
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            variant="filled"
            tone="danger"
            onPress={onDelete}
          />
        </Column>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ action: { paddingLeft: spacing.lg } });
