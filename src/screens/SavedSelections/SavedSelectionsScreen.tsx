import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { EmptyState } from "../../components/EmptyState";
import { Notice } from "../../components/Notice";
import { useStorageNotice } from "../../components/saved/useStorageNotice";
import { Screen } from "../../components/Screen";
import { ScreenScrollView } from "../../components/ScreenScrollView";
import { formatCount } from "../../modules/format/count";
import { useAppSelector, useSettings } from "../../store/hooks";
import { SelectionList } from "./components/SelectionList";

function InvalidRecordsNotice(): ReactElement | null {
  const recordCount = useAppSelector((state) => state.savedSelections.invalidRecords.length);
  const { decimalSeparator } = useSettings();
  if (recordCount === 0) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      message={`${formatCount(recordCount, "saved selection", decimalSeparator)} could not be read.`}
      detail="Nothing was deleted from this device."
    />
  );
}

export function SavedSelectionsScreen(): ReactElement {
  const navigation = useNavigation();
  const records = useAppSelector((state) => state.savedSelections.records);
  const storageNotice = useStorageNotice();

  const openExplorer = (): void => navigation.navigate("Main", { screen: "Explorer" });
  // Without stored state, an empty list does not mean that the user has no selections.
  const emptyState = storageNotice ? (
    <EmptyState
      icon={storageNotice.icon}
      title={storageNotice.message}
      message={storageNotice.detail}
      action={storageNotice.action}
    />
  ) : (
    <EmptyState
      icon="bookmark-outline"
      title="No saved selections yet."
      message="Save one from any chart"
      action={{ label: "Open Data explorer", onPress: openExplorer }}
    />
  );
  const storageNotices = (
    <>
      {storageNotice && <Notice {...storageNotice} />}
      <InvalidRecordsNotice />
    </>
  );

  return (
    <Screen title="Saved selections" navigationButton="menu" avoidsKeyboard>
      {records.length > 0 ? (
        <SelectionList records={records} storageNotices={storageNotices} />
      ) : (
        <ScreenScrollView>
          <InvalidRecordsNotice />
          {emptyState}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
