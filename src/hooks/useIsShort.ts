import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** True on a small phone, where artwork shrinks so that the main action shows without scrolling. */
export function useIsShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
