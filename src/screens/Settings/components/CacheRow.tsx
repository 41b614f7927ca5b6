import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/Chip";
import { showToast } from "../../../components/Toast";
import { joinParts } from "../../../modules/format/text";
import { useAppDispatch, useSettings } from "../../../store/hooks";
import { clearCache, getCacheSize } from "../../../store/resources/thunks";
import { useLayoutClass } from "../../../theme/useLayoutClass";
import { formatByteSize } from "../formatByteSize";
import { SettingRow } from "./SettingRow";

export function CacheRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { decimalSeparator } = useSettings();
  const isStacked = useLayoutClass() === "stacked";
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);
  const measureCache = useCallback(() => setSizeBytes(dispatch(getCacheSize())), [dispatch]);
  useFocusEffect(measureCache);

  function handleClearPress(): void {
    try {
      dispatch(clearCache());
      showToast({ icon: "checkmark-circle-outline", message: "Cache cleared" });
    } catch (error) {
      console.warn("cache deletion failed", error);
      showToast({ icon: "alert-circle-outline", message: "The cache could not be cleared." });
    }
    measureCache();
  }

  const clearButton = (
    <View style={styles.button}>
      <Chip label="Clear cache" onPress={handleClearPress} />
    </View>
  );
  return (
    <SettingRow
      icon="server-outline"
      title={joinParts("Cache", sizeBytes !== null && formatByteSize(sizeBytes, decimalSeparator))}
      description="Saved selections are kept."
      trailing={!isStacked && clearButton}
    >
      {isStacked && clearButton}
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "flex-start" },
});
