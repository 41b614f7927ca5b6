import { useState, type ReactElement } from "react";
import { RowGroup } from "../../../components/Card";
import type { IconName } from "../../../components/Icon";
import { IconTile } from "../../../components/IconTile";
import { NavigationRow } from "../../../components/NavigationRow";
import { useExplorerNavigation } from "../../../components/search/useExplorerNavigation";
import { formatCount } from "../../../modules/format/count";
import type { CategoryNode } from "../../../modules/search/catalog";
import { toggleId } from "../../../modules/search/filters";
import { useSettings } from "../../../store/hooks";
import { createStylesHook } from "../../../theme/createStylesHook";
import { useLayoutClass } from "../../../theme/useLayoutClass";
import { DatasetRow } from "./DatasetRow";

const CATEGORY_ICONS: Partial<Record<string, IconName>> = {
  "01": "library-outline",
  "02": "cash-outline",
  "03": "business-outline",
  "04": "trending-up-outline",
  "05": "pricetag-outline",
  "06": "globe-outline",
  "07": "shield-checkmark-outline",
  "08": "card-outline",
  "09": "clipboard-outline",
};

export function CategoryTree({ categories }: { categories: CategoryNode[] }): ReactElement {
  const styles = useStyles();
  const { decimalSeparator } = useSettings();
  const { openDataset } = useExplorerNavigation();
  const hasRegularWidth = useLayoutClass() === "regular";
  const [expandedIds, setExpandedIds] = useState<string[]>([]);

  function renderCategoryRows({ id, name, datasets }: CategoryNode): ReactElement[] {
    const isExpanded = expandedIds.includes(id);
    const datasetRows = (isExpanded ? datasets : []).map((dataset) => (
      <DatasetRow
        key={`${id}/${dataset.id}`}
        dataset={dataset}
        titleVariant="body"
        style={[styles.datasetRow, hasRegularWidth && styles.alignedWithCategory]}
        onPress={() => openDataset({ datasetId: dataset.id })}
      />
    ));
    return [
      <NavigationRow
        key={id}
        title={name}
        description={formatCount(datasets.length, "dataset", decimalSeparator)}
        leading={<IconTile icon={CATEGORY_ICONS[id] ?? "albums-outline"} />}
        chevron={isExpanded ? "chevron-up" : "chevron-down"}
        aria-expanded={isExpanded}
        onPress={() => setExpandedIds(toggleId(expandedIds, id))}
      />,
      ...datasetRows,
    ];
  }

  return <RowGroup>{categories.flatMap(renderCategoryRows)}</RowGroup>;
}

const useStyles = createStylesHook((colors) => ({
  datasetRow: { minHeight: 46, paddingLeft: 24, backgroundColor: colors.background },
  alignedWithCategory: { paddingLeft: 56 },
}));
