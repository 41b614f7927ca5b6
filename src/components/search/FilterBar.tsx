import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { describeFilterValue, getChipLabel, hasSelectedOption, type Filter } from "../../modules/search/filters";
import { Chip } from "../Chip";
import { ChipRow } from "../ChipRow";
import { FilterSheet } from "./FilterSheet";
import { SchemeChip } from "./SchemeChip";
import type { SearchForm } from "./useSearchForm";

interface FilterBarProps {
  filters: Filter[];
  form: SearchForm;
}

/** The scheme chip and one chip per filter, with the sheet of the filter that is being edited. */
export function FilterBar({ filters, form }: FilterBarProps): ReactElement {
  const editedFilter = filters.find(({ id }) => id === form.editedFilterId);
  return (
    <>
      <ChipRow style={styles.bar}>
        <SchemeChip />
        {filters.map((filter) => (
          <Chip
            key={filter.id}
            label={getChipLabel(filter)}
            aria-label={`${filter.name}: ${describeFilterValue(filter)}`}
            trailingIcon="chevron-down"
            isHighlighted={hasSelectedOption(filter)}
            onPress={() => form.editFilter(filter.id)}
          />
        ))}
      </ChipRow>
      {editedFilter && (
        <FilterSheet
          key={editedFilter.id}
          filter={editedFilter}
          onApply={(selectedIds) => form.applyFilter(editedFilter.id, selectedIds)}
          onClose={() => form.editFilter(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: 5 },
});
