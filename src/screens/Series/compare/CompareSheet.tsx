import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { SearchField } from "../../../components/search/SearchField";
import { Sheet } from "../../../components/Sheet";
import { useSearch } from "../../../store/resources/useSearch";
import type { ComparisonProps } from "./CompareList";
import { CompareSearchResults } from "./CompareSearchResults";
import { CompareSources } from "./CompareSources";

function CompareContent(props: ComparisonProps): ReactElement {
  const [text, setText] = useState("");
  const search = useSearch({ query: text });
  return (
    <>
      <SearchField isInSheet label="Search for a series" text={text} onTextChange={setText} isBusy={search.isPending} />
      {search.isActive ? <CompareSearchResults search={search} {...props} /> : <CompareSources {...props} />}
    </>
  );
}

interface CompareSheetProps extends ComparisonProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Every tick changes the selection at once, so closing the sheet in any way keeps it. */
export function CompareSheet({ isOpen, onClose, ...comparisonProps }: CompareSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Compare" isTall>
      <CompareContent {...comparisonProps} />
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
