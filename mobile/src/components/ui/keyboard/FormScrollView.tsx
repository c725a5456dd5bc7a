import { useRef } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  /** The height to keep in view below the focused field, as for a button. */
  bottomOffset?: number;
}

/** The scroll view of a `KeyboardAwareScreen`. It keeps the focused input in view. */
export function FormScrollView({
  bottomOffset = 0,
  contentContainerStyle,
  children,
  ...props
}: FormScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollProps = useFocusedInputScroll({ scrollRef, contentRef, bottomOffset });
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      contentContainerStyle={styles.growing}
      {...scrollProps}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={[styles.growing, contentContainerStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
