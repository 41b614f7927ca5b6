import { BRAND_COLORS } from "./colors";

interface LogoOptions {
  /** The corner radius of the gradient tile in a 100-unit square, or null for no tile. */
  tileRadius?: number | null;
  gaugeScale?: number;
}

/** Returns the app's mark, a gauge on an orange tile, as SVG markup. */
export function buildLogoSvg({ tileRadius = 24, gaugeScale = 1 }: LogoOptions = {}): string {
  const { gradient, foreground } = BRAND_COLORS;
  const tile = `
    <defs>
      <linearGradient id="logo" x1="0" y1="0" x2="1" y2="1">
        <stop offset="0" stop-color="${gradient[0]}"/><stop offset="1" stop-color="${gradient[1]}"/>
      </linearGradient>
    </defs>
    <rect width="100" height="100" rx="${tileRadius}" fill="url(#logo)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    ${tileRadius === null ? "" : tile}
    <g transform="translate(50 50) scale(${gaugeScale})" fill="none" stroke="${foreground}" stroke-linecap="round">
      <path d="M-23.4 19.5A27 27 0 1 1 23.4 19.5" stroke-width="8"/>
      <path d="M0 7L11 -9" stroke-width="6"/>
      <circle cy="7" r="7" fill="${foreground}" stroke="none"/>
    </g>
  </svg>`;
}
