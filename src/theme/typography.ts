export const FONT_FAMILIES = {
  regular: "NunitoSans_400Regular",
  bold: "NunitoSans_700Bold",
  extraBold: "NunitoSans_800ExtraBold",
} as const;

const { regular, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  figureLarge: { fontFamily: extraBold, fontSize: 38, lineHeight: 48, letterSpacing: -0.8 },
  figure: { fontFamily: extraBold, fontSize: 23, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: extraBold, fontSize: 20, lineHeight: 27 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  axis: { fontFamily: regular, fontSize: 11, lineHeight: 15 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
