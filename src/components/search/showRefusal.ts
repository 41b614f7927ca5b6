import { Keyboard } from "react-native";
import { MAX_SELECTION_KEY_COUNT } from "../../modules/selection/selection";
import { showToast } from "../Toast";

export function showRefusal(message: string, detail: string): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  showToast({ icon: "alert-circle-outline", message, detail });
}

export function showSeriesLimitRefusal(): void {
  showRefusal(`You can compare up to ${MAX_SELECTION_KEY_COUNT} series.`, "Remove one to add another.");
}
