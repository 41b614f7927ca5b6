import { use, type ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../theme/colors";
import { MaxFontScaleContext } from "../theme/fontScale";
import { useTheme } from "../theme/ThemeContext";
import { TEXT_STYLES, type TextVariant } from "../theme/typography";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

// Large type grows less than body text, as it does in both systems' own type scales.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figureLarge: 1.3,
  figure: 1.6,
  title: 1.6,
  heading: 1.6,
};

export function Text({ variant = "body", color = "text", style, ...props }: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALES[variant] ?? Infinity, use(MaxFontScaleContext))}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
