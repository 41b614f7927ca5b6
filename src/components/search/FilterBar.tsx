import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { describeFilterValue, getChipLabel, hasSelectedOption, type Filter } from "../../modules/search/filters";
import { SPACING } from "../../theme/metrics";
import { Chip } from "../Chip";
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
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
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
      </ScrollView>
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
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACING.screen, paddingVertical: 5 },
});
