import { View, type AccessibilityActionEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { blockTouchesAt } from '@/components/ui/overlays/DoubleTapBlocker';
import { sizes } from '@/theme/tokens';

/** A touch that moves this far is a drag if it is horizontal, and a scroll if it is vertical. */
const TOUCH_SLOP = 10;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface ChartSliderProps<Item> extends ViewProps {
  /** The bars or points that can be selected, from left to right. */
  items: readonly Item[];
  selectedItem: Item | undefined;
  /** Relative to the slider's left edge. */
  getCenterX(item: Item): number;
  describeItem(item: Item): string;
  onSelect(item: Item): void;
  /** Follows `onSelect` after a tap near the item, but not after a drag. */
  onActivate?(item: Item): void;
}

/** Makes a chart one control, in which a tap or a horizontal drag selects the nearest item. */
export function ChartSlider<Item>(props: ChartSliderProps<Item>) {
  const { items, selectedItem, getCenterX, describeItem, onSelect, onActivate, ...viewProps } =
    props;

  function selectNearestItem(x: number): Item | undefined {
    const distances = items.map((item) => Math.abs(getCenterX(item) - x));
    const item = items[distances.indexOf(Math.min(...distances))];
    if (item) onSelect(item);
    return item;
  }

  /** Without a selection, any action selects the last item. */
  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const { actionName } = nativeEvent;
    if (selectedItem && actionName === 'activate') return onActivate?.(selectedItem);
    const offset = actionName === 'increment' ? 1 : -1;
    const item = selectedItem ? items[items.indexOf(selectedItem) + offset] : items.at(-1);
    if (item) onSelect(item);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onStart(({ x }) => selectNearestItem(x))
    .onUpdate(({ x }) => selectNearestItem(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP)
    .onStart(({ x, absoluteX, absoluteY }) => {
      const item = selectNearestItem(x);
      if (!item || !onActivate || Math.abs(getCenterX(item) - x) > sizes.touchTarget) return;
      blockTouchesAt({ pageX: absoluteX, pageY: absoluteY });
      onActivate(item);
    });

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-valuetext={selectedItem && describeItem(selectedItem)}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        {...viewProps}
      />
    </GestureDetector>
  );
}
