import { useState, type ReactElement } from "react";
import { IconButton } from "../../../components/IconButton";
import { OptionRow } from "../../../components/OptionRow";
import { Sheet } from "../../../components/Sheet";
import { describeFilterValue, type Filter } from "../../../modules/search/filters";

interface AllFiltersActionProps {
  filters: Filter[];
  onEditFilter: (filterId: string) => void;
}

/** Lists every dimension with its value, since a dataset can have many more than the chip bar shows at once. */
export function AllFiltersAction({ filters, onEditFilter }: AllFiltersActionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="options-outline" label="All filters" onPress={() => setIsSheetOpen(true)} />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="All filters">
        {filters.map((filter) => (
          <OptionRow
            key={filter.id}
            label={filter.name}
            description={describeFilterValue(filter)}
            onPress={() => {
              setIsSheetOpen(false);
              onEditFilter(filter.id);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
