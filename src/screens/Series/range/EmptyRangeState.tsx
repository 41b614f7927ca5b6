import type { ReactElement } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { NO_DATA_TITLE } from "../../../components/LoadStateView";

export function EmptyRangeState(): ReactElement {
  return <EmptyState icon="calendar-outline" title={NO_DATA_TITLE} message="Choose another range." />;
}
