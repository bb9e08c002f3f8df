import { useWindowDimensions } from "react-native";

const MIN_ROW_WIDTH = 260;

/** Reports whether the text is so large for the window that rows must stack their parts. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
}
