import { useWindowDimensions } from 'react-native';

/** The window's width divided by `fontScale`: large text leaves as little room as a narrow phone. */
export function useTextRelativeWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
