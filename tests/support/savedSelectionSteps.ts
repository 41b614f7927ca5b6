import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { enterText, pressControl } from "./appHarness";

export async function pressSheetButton(sheetTitle: string, name: string) {
  const sheet = within(await screen.findByLabelText(sheetTitle));
  await act(async () => fireEvent.press(sheet.getByRole("button", { name })));
}

/** Starts on the Series view. */
export async function saveSelectionAs(name: string) {
  await pressControl("button", "Save");
  await enterText("Name", name);
  await pressSheetButton("Save selection", "Save");
}

/** Starts on the list of saved selections. */
export async function pressSelectionAction(selectionName: string, action: "Open" | "Rename" | "Delete") {
  await pressControl("button", `Actions for ${selectionName}`);
  await pressControl("button", action);
}
