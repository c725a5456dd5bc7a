import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/useBackButton';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { closeSheet, removeSheet, useOverlays, type SheetState } from '@/stores/overlays';
import { useTheme } from '@/theme/theme';
import { durations, radius, sizes, spacing } from '@/theme/tokens';

import { Backdrop } from './Backdrop';
import { PinnedSheetFooter } from './SheetFooter';
import { useSheetPanOffset } from './sheetPanLock';
import { HANDLE_HEIGHT, SheetScrollView } from './SheetScrollView';
import { InputGroup } from '../keyboard/InputGroup';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION = { duration: durations.sheet, easing: Easing.out(Easing.cubic) };

export function SheetHost() {
  const sheet = useOverlays((state) => state.sheet);
  useEffect(() => () => useOverlays.setState({ sheet: null }), []);
  return (
    sheet && (
      <InputGroup key={sheet.id}>
        <Sheet {...sheet} />
      </InputGroup>
    )
  );
}

function Sheet({ id, content, isClosing, isFullHeight }: SheetState) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + spacing.xxl;
  const [hostHeight, setHostHeight] = useState(useWindowDimensions().height);
  const maxHeight = hostHeight - topInset;
  const panOffset = useSheetPanOffset();
  const hasUnsavedInput = useOverlays((state) => state.hasUnsavedInput);
  const confirmDiscard = useConfirmDiscard();
  const sheetRef = useRef<BottomSheet>(null);
  // The index runs from -1 when closed to 0 when open.
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  async function requestClose(): Promise<void> {
    Keyboard.dismiss();
    if (!hasUnsavedInput || (await confirmDiscard())) closeSheet();
  }

  useBackButton(requestClose);

  useEffect(() => {
    if (!isClosing) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
    // `onClose` is not called for a sheet that is closed before it has finished opening.
    const timer = setTimeout(() => removeSheet(id), durations.entrance);
    return () => clearTimeout(timer);
  }, [id, isClosing]);

  return (
    <View
      role="dialog"
      collapsable={false}
      onAccessibilityEscape={requestClose}
      onLayout={(event) => setHostHeight(event.nativeEvent.layout.height)}
      style={[StyleSheet.absoluteFill, isClosing && styles.inert]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={requestClose} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        activeOffsetY={panOffset}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION}
        enablePanDownToClose={!hasUnsavedInput}
        keyboardBlurBehavior="restore"
        topInset={topInset}
        maxDynamicContentSize={maxHeight}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        footerComponent={PinnedSheetFooter}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        backgroundStyle={{ backgroundColor: colors.background, borderColor: colors.border }}
        onClose={() => removeSheet(id)}
      >
        <SheetScrollView isFullHeight={isFullHeight} maxHeight={maxHeight - HANDLE_HEIGHT}>
          {content}
        </SheetScrollView>
      </BottomSheet>
    </View>
  );
}

// The library's own background and handle have English screen-reader labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background, styles.inert]} />;
}

function SheetHandle() {
  return <View style={[styles.handle, { backgroundColor: useTheme().colors.border }]} />;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  background: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: spacing.xs,
    marginVertical: spacing.md,
    borderRadius: radius.pill,
  },
});
