import { useWindowDimensions } from 'react-native';

/** A 4-point grid. */
export const space = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;
export type Space = keyof typeof space;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** Whether a narrow screen or large text leaves a row no room for ornament. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width < 340 || fontScale > 1.5;
}

/** A screen's side margins, which are smaller on narrow phones. */
export function useGutter() {
  return {
    paddingHorizontal: useWindowDimensions().width < 375 ? space.lg : space.xl,
  };
}
