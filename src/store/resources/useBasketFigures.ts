import type { LatestSeries } from "../../modules/api/types";
import { getItemKeys, pickItemSeries, type BasketItem } from "../../modules/baskets/baskets";
import { useResources, type LoadState } from "./useResources";

/** While an item is loading, both fields are undefined. */
export interface BasketFigure {
  series?: LatestSeries;
  failureMessage?: string;
}

interface BasketFigures extends LoadState {
  getFigure: (item: BasketItem) => BasketFigure;
}

export function useBasketFigures(items: BasketItem[]): BasketFigures {
  const resources = useResources("latest", items.flatMap(getItemKeys));

  function getFigure(item: BasketItem): BasketFigure {
    const series = pickItemSeries(item, resources.items);
    const reasons = getItemKeys(item).map((key) => resources.getFailure(key)?.reason);
    if (series || resources.isLoading) return { series };
    if (reasons.includes("offline")) return { failureMessage: "Not available offline" };
    return { failureMessage: reasons.includes("unavailable") ? "Data service unavailable" : "No data at the moment" };
  }

  return { ...resources, getFigure };
}
