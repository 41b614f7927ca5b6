import { MAX_SELECTION_KEY_COUNT } from "../../modules/selection/selection";
import { showToast } from "../Toast";

export function showSeriesLimitToast(): void {
  showToast({
    icon: "alert-circle-outline",
    message: `You can compare up to ${MAX_SELECTION_KEY_COUNT} series.`,
    detail: "Remove one to add another.",
  });
}
