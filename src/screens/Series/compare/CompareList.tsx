import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Flag, getFlagCode } from "../../../components/Flag";
import { OptionRow } from "../../../components/OptionRow";
import { SheetList } from "../../../components/search/SheetList";
import { showSeriesLimitToast } from "../../../components/search/showSeriesLimitToast";
import { SectionTitle } from "../../../components/SectionTitle";
import { showToast } from "../../../components/Toast";
import type { CompareOption, CompareSection } from "../../../modules/search/compareOptions";
import { isOptionAdded, toggleOption, type Comparison } from "../../../modules/search/comparison";

type Row = { id: string } & ({ title: string } | { option: CompareOption });

function flattenSections(sections: CompareSection[]): Row[] {
  return sections
    .filter(({ options }) => options.length > 0)
    .flatMap(({ title, options }, sectionIndex) => [
      { id: String(sectionIndex), title },
      ...options.map((option) => ({ id: `${sectionIndex}/${option.key}`, option })),
    ]);
}

export interface ComparisonProps extends Comparison {
  onSeriesKeysChange: (seriesKeys: string[]) => void;
}

interface CompareListProps extends ComparisonProps {
  sections: CompareSection[];
  scrollResetKey: string;
  header?: ReactElement | null;
}

export function CompareList({
  sections,
  scrollResetKey,
  header,
  onSeriesKeysChange,
  ...comparison
}: CompareListProps): ReactElement {
  function handleOptionPress(option: CompareOption): void {
    const outcome = toggleOption(comparison, option);
    if ("seriesKeys" in outcome) return onSeriesKeysChange(outcome.seriesKeys);
    if (outcome.refusal === "limit_reached") return showSeriesLimitToast();
    showToast({
      icon: "alert-circle-outline",
      message: "This is the only series on the chart.",
      detail: "Add another before you remove it.",
    });
  }

  function renderOption(option: CompareOption): ReactElement {
    const { label, description, areaCode, series } = option;
    return (
      <OptionRow
        role="checkbox"
        label={label}
        description={description}
        leading={(series || areaCode) && <Flag areaCode={series ? getFlagCode(series) : areaCode} size={26} />}
        isChecked={isOptionAdded(comparison, option)}
        onPress={() => handleOptionPress(option)}
      />
    );
  }

  return (
    <SheetList
      scrollResetKey={scrollResetKey}
      data={flattenSections(sections)}
      keyExtractor={({ id }) => id}
      getItemType={(row) => ("option" in row ? "option" : "title")}
      renderItem={({ item: row }) => ("option" in row ? renderOption(row.option) : <SectionTitle title={row.title} />)}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
});
