import { useState, type ReactElement } from "react";
import { Chip } from "../Chip";
import { OptionRow } from "../OptionRow";
import { Sheet } from "../Sheet";
import { useScheme } from "./useScheme";

const SCHEME_TEXTS = {
  published: { label: "Published", description: "The main indicators in ECB publications" },
  all: { label: "All", description: "Every dataset, with detailed breakdowns" },
};

export function SchemeChip(): ReactElement {
  const [scheme, setScheme] = useScheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = SCHEME_TEXTS[scheme];
  return (
    <>
      <Chip
        isHighlighted
        label={label}
        aria-label={`Data scheme: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="Data scheme">
        {(["published", "all"] as const).map((option) => (
          <OptionRow
            key={option}
            role="radio"
            {...SCHEME_TEXTS[option]}
            isChecked={option === scheme}
            onPress={() => {
              setScheme(option);
              setIsSheetOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
