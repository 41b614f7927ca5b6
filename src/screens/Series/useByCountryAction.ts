import { StackActions, useNavigation } from "@react-navigation/native";
import { findBasketItem, getItemKeys } from "../../modules/baskets/baskets";
import { getByCountryKeys } from "../../modules/selection/countryKeys";
import type { SeriesParams } from "../../routes/types";
import { useResources } from "../../store/resources/useResources";
import type { SeriesViewState } from "./types";

/** Returns the action that opens the map of the first series' indicator, or null if there is no other to open. */
export function useByCountryAction({ selection, sourceSeries: [series] }: SeriesViewState): (() => void) | null {
  const navigation = useNavigation();
  const basketItem = series && findBasketItem(series.key);
  const latestFigures = useResources("latest", basketItem?.alternateKey ? getItemKeys(basketItem) : []);
  const seriesKeys = series && getByCountryKeys(series, latestFigures.items);
  if (!seriesKeys || selection.transformation === "difference" || String(seriesKeys) === String(selection.seriesKeys)) {
    return null;
  }
  const params: SeriesParams = { ...selection, seriesKeys, view: "map" };
  return () => navigation.dispatch(StackActions.push("Series", params));
}
