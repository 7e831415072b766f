import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True when the window width, divided by the font scale, is below `MIN_REGULAR_WIDTH`. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
