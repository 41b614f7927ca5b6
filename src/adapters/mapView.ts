import type { MapDrawing } from "../modules/map/drawing";

export interface MapViewProps {
  drawing: MapDrawing;
  /** The view is as wide as its parent, which clips it. */
  height: number;
  /** Called once per tap, with null if the tap is on no EU country. */
  onSelectCountry: (countryCode: string | null) => void;
}
