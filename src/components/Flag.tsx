import { memo, type ReactElement } from "react";
import { View } from "react-native";
import type { SeriesRef } from "../modules/api/types";
import { EURO_AREA_CODES, findEuCountry } from "../modules/series/countries";
import { createStylesHook } from "../theme/createStylesHook";
import { RADII } from "../theme/metrics";
import { FLAG_IMAGES } from "./flagImages";
import { Icon } from "./Icon";

/** Returns the area whose flag stands for a series: its own, or the issuer of an exchange rate's currency. */
export function getFlagCode({ key, area }: Pick<SeriesRef, "key" | "area">): string | undefined {
  // An ISO 4217 currency code starts with the ISO 3166 code of its country.
  return area?.code ?? /^EXR\.\w\.([A-Z]{2})[A-Z]\./.exec(key)?.[1];
}

interface FlagProps {
  /** An ECB area code. An area with no bundled flag gets a globe. */
  areaCode: string | undefined;
  size?: number;
}

/** Memoised, because a flag has dozens of SVG elements and its row renders again on each read-out or slider step. */
export const Flag = memo(function Flag({ areaCode = "", size = 24 }: FlagProps): ReactElement {
  const styles = useStyles();
  const FlagImage =
    FLAG_IMAGES[EURO_AREA_CODES.includes(areaCode) ? "EU" : (findEuCountry(areaCode)?.code ?? areaCode)];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      {FlagImage ? (
        <FlagImage width={size} height={size} />
      ) : (
        <Icon name="globe-outline" size={size * 0.62} color="textMuted" />
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    overflow: "hidden",
    backgroundColor: colors.surfaceMuted,
  },
}));
