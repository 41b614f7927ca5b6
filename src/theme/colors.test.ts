import { hex as getContrastRatio } from "wcag-contrast";
import { DARK_COLORS, LIGHT_COLORS } from "./colors";

const NEUTRAL_SURFACES = ["background", "surface", "surfaceMuted"];

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...NEUTRAL_SURFACES, "accentSurface"],
  textMuted: [...NEUTRAL_SURFACES, "accentSurface"],
  accentText: [...NEUTRAL_SURFACES, "accentSurface", "surfaceRaised"],
  decreaseText: ["decreaseSurface"],
  error: ["background", "surface", "errorSurface"],
  buttonText: ["button"],
  noticeText: ["noticeSurface"],
  noticeAction: ["noticeSurface"],
};

const TEXT_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_, colors) => {
  it.each(TEXT_PAIRS)("gives %s on %s a contrast of 4.5", (text, background) => {
    expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
