import type { SelectionView } from "../modules/selection/selection";
import type { IconName } from "./Icon";

export const SELECTION_VIEWS: Record<SelectionView, { label: string; icon: IconName }> = {
  chart: { label: "Chart", icon: "analytics-outline" },
  table: { label: "Table", icon: "list-outline" },
  map: { label: "Map", icon: "map-outline" },
};
