import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

/** The largest factor by which text grows. iOS offers factors above 3. A view with little room provides a lower one. */
export const MaxFontScaleContext = createContext(2);

/** Larger text in or around a chart would leave too little room for the plot. */
export const CHART_MAX_FONT_SCALE = 1.3;

/** Returns the factor by which body text is scaled in the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
