import type { ReactElement } from "react";
import { Badge } from "../../../components/Badge";
import { NavigationRow, type NavigationRowProps } from "../../../components/NavigationRow";
import type { Dataset } from "../../../modules/api/types";
import { joinParts } from "../../../modules/format/text";
import { getSuccessorNote } from "../../../modules/search/catalog";

interface DatasetRowProps extends Pick<NavigationRowProps, "description" | "titleVariant" | "style" | "onPress"> {
  dataset: Dataset;
}

export function DatasetRow({ dataset, description, ...props }: DatasetRowProps): ReactElement {
  return (
    <NavigationRow
      title={dataset.name}
      description={joinParts(description, getSuccessorNote(dataset))}
      trailing={<Badge label={dataset.id} />}
      {...props}
    />
  );
}
