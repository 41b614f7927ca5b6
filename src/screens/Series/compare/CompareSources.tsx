import { useState, type ReactElement } from "react";
import { ListNote } from "../../../components/search/ListNote";
import { SegmentedControl } from "../../../components/SegmentedControl";
import {
  ALTERNATE_ITEM_KEYS,
  listAddedOptions,
  listBasketSections,
  listCountrySections,
} from "../../../modules/search/compareOptions";
import { useResources } from "../../../store/resources/useResources";
import { CompareList, type ComparisonProps } from "./CompareList";

type Source = "countries" | "baskets" | "added";

/** What the Compare sheet offers without a search: other countries, basket series, and the series already added. */
export function CompareSources(props: ComparisonProps): ReactElement {
  const { seriesKeys, seriesList } = props;
  const latestSeries = useResources("latest", ALTERNATE_ITEM_KEYS).items;
  const addedOptions = listAddedOptions(seriesKeys, seriesList);
  const sectionsBySource = {
    countries: listCountrySections(seriesList, latestSeries),
    baskets: listBasketSections(latestSeries),
    added: [{ title: "In this comparison", options: addedOptions }],
  };
  const [source, setSource] = useState<Source>(sectionsBySource.countries.length > 0 ? "countries" : "baskets");
  const sections = sectionsBySource[source];

  return (
    <>
      <SegmentedControl
        label="Series to list"
        options={[
          { value: "countries", label: "Countries" },
          { value: "baskets", label: "Baskets" },
          { value: "added", label: `Added (${addedOptions.length})` },
        ]}
        value={source}
        onChange={setSource}
      />
      <CompareList
        {...props}
        scrollResetKey={source}
        sections={sections}
        header={sections.length === 0 ? <ListNote text="These figures are not available by country." /> : null}
      />
    </>
  );
}
