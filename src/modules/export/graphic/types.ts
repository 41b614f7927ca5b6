import type { ChartImage } from "../../chart/renderChart";

/** A chart or a map with its legend, in the light colours. The PDF and the PNG show the same one. */
export interface Graphic {
  /** The unit and the periods. */
  caption: string;
  /** From top to bottom. The images of a row are side by side, and equally high. */
  imageRows: ChartImage[][];
  /** Explains the marks in the images. Empty if there are none. */
  note: string;
}
