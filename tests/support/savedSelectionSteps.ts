import { enterText, pressControl } from "./appHarness";

/** Starts on the Series view. */
export async function saveSelectionAs(name: string) {
  await pressControl("button", "Save");
  await enterText("Name", name);
  await pressControl("button", "Save");
}

/** Starts on the list of saved selections. */
export async function pressSelectionAction(selectionName: string, action: "Open" | "Rename" | "Delete") {
  await pressControl("button", `Actions for ${selectionName}`);
  await pressControl("button", action);
}
