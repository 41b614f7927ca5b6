import { useWindowDimensions } from "react-native";
import { MAX_CONTENT_WIDTH, SPACING } from "./metrics";

/** Returns the width of a card that fills the screen's column. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
}
