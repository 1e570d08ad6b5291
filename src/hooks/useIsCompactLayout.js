import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True on a narrow phone, and on any phone whose text is large enough to make it narrow. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
