import { useWindowDimensions } from "react-native";
import { useFontScale } from "./fontScale";

/** `narrow` drops secondary details from rows, and `stacked` turns rows into columns. */
type LayoutClass = "regular" | "narrow" | "stacked";

/** Classifies the room for text: a large font takes it away just as a small screen does. */
export function useLayoutClass(): LayoutClass {
  const textWidth = useWindowDimensions().width / useFontScale();
  if (textWidth < 300) return "stacked";
  return textWidth < 360 ? "narrow" : "regular";
}
