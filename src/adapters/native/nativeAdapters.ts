import AsyncStorage from "@react-native-async-storage/async-storage";
import { setStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { selectionAsync } from "expo-haptics";
import { lockAsync, OrientationLock } from "expo-screen-orientation";
import { Appearance } from "react-native";
import type { Adapters } from "../types";
import { nativeCacheFiles } from "./cacheFiles";
import { nativeExports } from "./exports";
import { subscribeToLinks } from "./links";
import { NativeDatePicker } from "./NativeDatePicker";
import { NativeMapView } from "./NativeMapView";
import { nativeNetwork } from "./network";

export const nativeAdapters: Adapters = {
  cacheFiles: nativeCacheFiles,
  stateStorage: AsyncStorage,
  network: nativeNetwork,
  exports: nativeExports,
  MapView: NativeMapView,
  DatePicker: NativeDatePicker,
  appVersion: Constants.expoConfig?.version ?? "",
  getCurrentTime: Date.now,
  createUuid: randomUUID,
  async copyText(text) {
    await setStringAsync(text);
  },
  subscribeToLinks,
  playSelectionHaptic: () => void selectionAsync(),
  setNativeAppearance: (appearance) => Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
  lockOrientation: (orientation) =>
    lockAsync(orientation === "landscape" ? OrientationLock.LANDSCAPE : OrientationLock.PORTRAIT_UP),
};
