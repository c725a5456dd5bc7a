import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** True on a phone that is too narrow or too short for a screen's regular layout. */
export function useIsSmallWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
