import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { SvgXml } from "react-native-svg";
import { BRAND_COLORS } from "../theme/colors";
import { buildLogoSvg } from "../theme/logo";

const GAUGE_SVG = buildLogoSvg({ tileRadius: null });

export function BrandTile({ size }: { size: number }): ReactElement {
  return (
    <LinearGradient
      colors={BRAND_COLORS.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: size * 0.27 }}
    >
      <SvgXml xml={GAUGE_SVG} width={size} height={size} />
    </LinearGradient>
  );
}
