import type { ReactElement } from "react";
import { SourceNote } from "../../../components/DataOriginText";
import { ListSkeleton } from "../../../components/ListSkeleton";
import { LoadStateView } from "../../../components/LoadStateView";
import { ScreenScrollView } from "../../../components/ScreenScrollView";
import { SectionTitle } from "../../../components/SectionTitle";
import type { DatasetsResponse } from "../../../modules/api/types";
import { buildCategoryTree } from "../../../modules/search/catalog";
import { useSettings } from "../../../store/hooks";
import type { Resources } from "../../../store/resources/useResources";
import { CategoryTree } from "./CategoryTree";
import { RecentSeries } from "./RecentSeries";

/** The explorer's content while there is no search. */
export function CategoryBrowser({ datasetList }: { datasetList: Resources<DatasetsResponse> }): ReactElement {
  const { scheme } = useSettings();
  const [catalog] = datasetList.items;
  return (
    <LoadStateView
      state={datasetList}
      failureTitle="Category list unavailable"
      skeleton={<ListSkeleton title="Categories" />}
    >
      <ScreenScrollView onRefresh={datasetList.refresh} keyboardDismissMode="on-drag">
        <RecentSeries />
        <SectionTitle title="Categories" />
        {catalog && <CategoryTree categories={buildCategoryTree(catalog, scheme)} />}
        <SourceNote origin={datasetList.origin} />
      </ScreenScrollView>
    </LoadStateView>
  );
}
