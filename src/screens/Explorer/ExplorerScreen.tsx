import type { DrawerScreenProps } from "@react-navigation/drawer";
import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { ListSkeleton } from "../../components/ListSkeleton";
import { FilterBar } from "../../components/search/FilterBar";
import { SearchField } from "../../components/search/SearchField";
import { SearchScreen } from "../../components/search/SearchScreen";
import { SearchStateView } from "../../components/search/SearchStateView";
import { useCheckedSeries } from "../../components/search/useCheckedSeries";
import { useSearchForm } from "../../components/search/useSearchForm";
import { TextButton } from "../../components/TextButton";
import { buildCrossDatasetFilters, hasSelectedOption } from "../../modules/search/filters";
import type { DrawerParamList } from "../../routes/types";
import { useDatasetList } from "../../store/resources/useResources";
import { useSearch } from "../../store/resources/useSearch";
import { SPACING } from "../../theme/metrics";
import { CategoryBrowser } from "./components/CategoryBrowser";
import { ExplorerResults } from "./components/ExplorerResults";

/** The drawer attaches a screen's native view after the render, and a detached input cannot take the focus. */
const FOCUS_DELAY_MS = 100;

export function ExplorerScreen({ navigation, route }: DrawerScreenProps<DrawerParamList, "Explorer">): ReactElement {
  const form = useSearchForm();
  const checkedSeries = useCheckedSeries();
  const datasetList = useDatasetList();
  const { frequencies, areaCodes } = form.filterValues;
  const criteria = { query: form.text, frequencies, areaCodes };
  const search = useSearch(criteria);
  const filters = buildCrossDatasetFilters(form.filterValues);

  const inputRef = useRef<TextInput>(null);
  const focusSearch = route.params?.focusSearch;
  useEffect(() => {
    if (!focusSearch) return;
    const timer = setTimeout(() => {
      inputRef.current?.focus();
      // Resetting the parameter makes the next request a change, and keeps the side menu from repeating this one.
      navigation.setParams({ focusSearch: false });
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [focusSearch, navigation]);

  return (
    <SearchScreen
      title="Data explorer"
      navigationButton="menu"
      headerAction={
        filters.some(hasSelectedOption) && (
          <TextButton label="Reset" onPress={form.resetCriteria} style={styles.resetButton} />
        )
      }
      searchField={
        <SearchField
          inputRef={inputRef}
          label="Search by title or code"
          text={form.text}
          onTextChange={form.setText}
          isBusy={search.isPending}
        />
      }
      checkedSeries={checkedSeries}
    >
      <FilterBar filters={filters} form={form} />
      {search.isActive ? (
        <SearchStateView search={search} skeleton={<ListSkeleton title="Series" />}>
          {search.result && (
            <ExplorerResults
              result={search.result}
              criteria={criteria}
              datasets={datasetList.items[0]?.datasets ?? []}
              checkedSeries={checkedSeries}
              onRefresh={search.refresh}
            />
          )}
        </SearchStateView>
      ) : (
        <CategoryBrowser datasetList={datasetList} />
      )}
    </SearchScreen>
  );
}

const styles = StyleSheet.create({
  resetButton: { paddingHorizontal: SPACING.gap },
});
