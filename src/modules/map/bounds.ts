/** Degrees of longitude and latitude. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The area that every map shows in full: the 27 states and a margin. */
export const EU_BOUNDS: Bounds = { west: -11.5, south: 33.6, east: 35.5, north: 70.5 };

/** The area that the bundled land covers. It has the same central meridian, and room for a wider view. */
export const LAND_BOUNDS: Bounds = { west: -28, south: 28, east: 52, north: 73 };
