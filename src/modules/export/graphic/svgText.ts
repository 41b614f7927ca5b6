import { LIGHT_COLORS } from "../../../theme/colors";
import { FONT_FAMILIES } from "../../../theme/typography";

/** Attributes for `renderText`. */
export const SVG_TEXT_STYLES = {
  figure: { "font-family": FONT_FAMILIES.extraBold, "font-size": 20, fill: LIGHT_COLORS.text },
  strong: { "font-family": FONT_FAMILIES.bold, "font-size": 12, fill: LIGHT_COLORS.text },
  regular: { "font-family": FONT_FAMILIES.regular, "font-size": 12, fill: LIGHT_COLORS.text },
  muted: { "font-family": FONT_FAMILIES.regular, "font-size": 11, fill: LIGHT_COLORS.textMuted },
};
