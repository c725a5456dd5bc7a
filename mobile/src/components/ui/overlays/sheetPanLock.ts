import { useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** No drag is this long. Disabling `enableContentPanningGesture` would remount the content. */
const UNREACHABLE_OFFSET_Y: [number, number] = [-100_000, 100_000];

const useWheelCount = create(() => 0);

/** An iOS picker is a wheel, whose drags the sheet's pan gesture would take. */
export function useSheetPanLock(isPickerShown: boolean): void {
  useEffect(() => {
    if (!isPickerShown || Platform.OS !== 'ios') return;
    useWheelCount.setState((count) => count + 1);
    return () => useWheelCount.setState((count) => count - 1);
  }, [isPickerShown]);
}

/** Returns the bottom sheet's `activeOffsetY`. */
export function useSheetPanOffset(): [number, number] | undefined {
  return useWheelCount() > 0 ? UNREACHABLE_OFFSET_Y : undefined;
}
