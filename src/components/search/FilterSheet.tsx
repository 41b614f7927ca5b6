import { Fragment, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatCount } from "../../modules/format/count";
import {
  formatSelectedCount,
  getEuCountryIds,
  searchOptions,
  toggleId,
  type Filter,
  type FilterOption,
} from "../../modules/search/filters";
import { useSettings } from "../../store/hooks";
import { SPACING } from "../../theme/metrics";
import { useLayoutClass } from "../../theme/useLayoutClass";
import { Button } from "../Button";
import { Flag } from "../Flag";
import { OptionRow } from "../OptionRow";
import { Sheet } from "../Sheet";
import { TextButton } from "../TextButton";
import { ListNote } from "./ListNote";
import { SearchField } from "./SearchField";
import { SheetList } from "./SheetList";

/** A longer list gets a tall sheet with a search field. */
const MAX_SHORT_LIST_LENGTH = 6;

interface OptionListProps {
  options: FilterOption[];
  renderOption: (option: FilterOption) => ReactElement;
}

function SearchableOptionList({ options, renderOption }: OptionListProps): ReactElement {
  const { decimalSeparator } = useSettings();
  const [text, setText] = useState("");
  return (
    <>
      <SearchField
        isInSheet
        label={`Search ${formatCount(options.length, "option", decimalSeparator)}`}
        text={text}
        onTextChange={setText}
      />
      <SheetList
        scrollResetKey={text}
        data={searchOptions(options, text)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<ListNote text="No option matches this text." />}
      />
    </>
  );
}

function ShortOptionList({ options, renderOption }: OptionListProps): ReactElement {
  if (options.length === 0) return <ListNote text="No option matches the search text and the other filters." />;
  return (
    <>
      {options.map((option) => (
        <Fragment key={option.id}>{renderOption(option)}</Fragment>
      ))}
    </>
  );
}

interface FilterSheetProps {
  filter: Filter;
  onApply: (selectedIds: string[]) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps): ReactElement {
  const { name, kind, options } = filter;
  const [selectedIds, setSelectedIds] = useState(filter.selectedIds);
  // A response can change the options while the sheet is open; its layout stays.
  const [isTall] = useState(options.length > MAX_SHORT_LIST_LENGTH);
  const OptionList = isTall ? SearchableOptionList : ShortOptionList;
  const euCountryIds = getEuCountryIds(filter);
  const showsCount = useLayoutClass() !== "stacked" && selectedIds.length > 1;

  const renderOption = ({ id, label }: FilterOption): ReactElement => (
    <OptionRow
      role="checkbox"
      label={label}
      description={kind === "other" && label !== id ? id : undefined}
      leading={kind === "geography" && <Flag areaCode={id} size={26} />}
      isChecked={selectedIds.includes(id)}
      onPress={() => setSelectedIds((ids) => toggleId(ids, id))}
    />
  );

  const euCountriesButton = euCountryIds.length > 1 && (
    <TextButton
      label="All EU countries"
      onPress={() => setSelectedIds((ids) => [...new Set([...ids, ...euCountryIds])])}
    />
  );

  return (
    <Sheet isOpen onClose={onClose} title={name} isTall={isTall} headerAction={euCountriesButton}>
      <OptionList options={options} renderOption={renderOption} />
      <View style={styles.buttons}>
        {selectedIds.length > 0 && <Button variant="secondary" label="Clear" onPress={() => setSelectedIds([])} />}
        <Button
          label={showsCount ? `Apply ${formatSelectedCount({ kind, selectedIds })}` : "Apply"}
          onPress={() => onApply(selectedIds)}
          style={styles.applyButton}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: SPACING.gap },
  applyButton: { flex: 1 },
});
