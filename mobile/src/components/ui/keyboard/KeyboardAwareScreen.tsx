import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Area } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

import { InputGroup } from './InputGroup';
import { NumberPadBar } from './NumberPadBar';
import { ScreenBackground } from '../screen/ScreenBackground';
import { ScreenFooter } from '../screen/ScreenFooter';

interface KeyboardAwareScreenProps {
  area: Area;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function useScreenBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** A screen that ends at the keyboard. Its inputs go in a `FormScrollView`, or above it. */
export function KeyboardAwareScreen({ area, footer, children }: KeyboardAwareScreenProps) {
  const bottomPadding = useScreenBottomPadding();
  const paddingBottom = footer === undefined ? 0 : bottomPadding;
  // The keyboard covers the bottom safe area, so the offset subtracts the footer's inset.
  const keyboardOverlap = Math.max(paddingBottom - spacing.lg, 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-keyboardOverlap}
      style={styles.fill}
    >
      <InputGroup>
        <ScreenBackground area={area}>
          {children}
          <ScreenFooter
            keyboardOverlap={keyboardOverlap}
            style={[styles.bottomArea, { paddingBottom }]}
          >
            <NumberPadBar />
            {footer !== undefined && <View style={styles.footer}>{footer}</View>}
          </ScreenFooter>
        </ScreenBackground>
      </InputGroup>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bottomArea: { paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
