import { useWindowDimensions } from 'react-native';

/** Whether the screen is narrower than this many points, once large text is allowed for. */
export function useIsCramped(neededWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < neededWidth;
}
