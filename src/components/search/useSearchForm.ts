import { useState } from "react";
import type { FilterValues } from "../../modules/search/filters";

export interface SearchForm {
  text: string;
  setText: (text: string) => void;
  filterValues: FilterValues;
  /** The filter whose sheet is open. */
  editedFilterId: string | null;
  editFilter: (filterId: string | null) => void;
  applyFilter: (filterId: string, selectedIds: string[]) => void;
  /** Clears the text and every filter. */
  resetCriteria: () => void;
}

export function useSearchForm(initialText = "", getInitialFilterValues = (): FilterValues => ({})): SearchForm {
  const [text, setText] = useState(initialText);
  const [filterValues, setFilterValues] = useState(getInitialFilterValues);
  const [editedFilterId, setEditedFilterId] = useState<string | null>(null);
  return {
    text,
    setText,
    filterValues,
    editedFilterId,
    editFilter: setEditedFilterId,
    applyFilter(filterId, selectedIds) {
      setFilterValues({ ...filterValues, [filterId]: selectedIds });
      setEditedFilterId(null);
    },
    resetCriteria() {
      setText("");
      setFilterValues({});
    },
  };
}
