export const LIGHT_COLORS = {
  background: "#F7F7F8",
  surface: "#FFFFFF",
  surfaceMuted: "#EDEEF0",
  /** The selected segment on `surfaceMuted`. */
  surfaceRaised: "#FFFFFF",
  border: "#E3E4E7",
  shadow: "#0F14191F",
  overflowShadow: "#0F141940",
  text: "#0F1419",
  textMuted: "#63676D",
  /** Lines and fills only: its contrast is too low for text. */
  accent: "#F07400",
  accentText: "#B04C00",
  accentSurface: "#FFF0E0",
  accentBorder: "#FBD5B0",
  button: "#FF8F27",
  buttonText: "#0F1419",
  decreaseText: "#1B5FBF",
  decreaseSurface: "#E6F0FD",
  error: "#CC1B1B",
  errorSurface: "#FDECEC",
  noticeSurface: "#232A32",
  noticeText: "#F4F5F6",
  noticeAction: "#FF9D42",
  series: ["#F07400", "#1B6FD6", "#0B8F78", "#8E4EC6", "#D1345B", "#6B7A16"],
  /** Series that are not picked in the legend of a large comparison. */
  seriesMuted: "#B3B8BF",
  /** From the lowest class to the highest. */
  mapClasses: ["#FFE3C2", "#FFB978", "#F98A24", "#CC5A00", "#853500"],
  mapNoData: "#B4B8BE",
  mapOtherLand: "#F1F2F4",
};

export type Colors = typeof LIGHT_COLORS;

export type ColorName = Exclude<keyof Colors, "series" | "mapClasses">;

export const DARK_COLORS: Colors = {
  background: "#0F1419",
  surface: "#1A1F25",
  surfaceMuted: "#232A32",
  surfaceRaised: "#39414B",
  border: "#2E353D",
  shadow: "#00000059",
  overflowShadow: "#000000E6",
  text: "#F4F5F6",
  textMuted: "#9AA1A9",
  accent: "#FF8F27",
  accentText: "#FF9D42",
  accentSurface: "#38291B",
  accentBorder: "#5C3D1F",
  button: "#FF8F27",
  buttonText: "#0F1419",
  decreaseText: "#7DB4FF",
  decreaseSurface: "#1B2B42",
  error: "#FF6B6B",
  errorSurface: "#3A1F22",
  noticeSurface: "#333B45",
  noticeText: "#F4F5F6",
  noticeAction: "#FF9D42",
  series: ["#FF8F27", "#7DB4FF", "#3ED0B0", "#D69CFF", "#FF8FA8", "#C5D65A"],
  seriesMuted: "#59616B",
  mapClasses: ["#5C3512", "#94490A", "#D16A0A", "#FF9D42", "#FFD9B0"],
  mapNoData: "#5C636C",
  mapOtherLand: "#232A32",
};

export const BRAND_COLORS = { gradient: ["#FF9D42", "#EC6400"], foreground: "#FFFFFF" } as const;
