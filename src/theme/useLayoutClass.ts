import { useWindowDimensions } from "react-native";

/** `narrow` drops secondary details from rows, and `stacked` turns rows into columns. */
type LayoutClass = "regular" | "narrow" | "stacked";

/** Classifies the room for text: a large font takes it away just as a small screen does. */
export function useLayoutClass(): LayoutClass {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;
  if (textWidth < 300) return "stacked";
  return textWidth < 360 ? "narrow" : "regular";
}
