import type { ComponentType } from "react";
import type { DatePickerProps } from "./datePicker";
import type { ExportAdapter } from "./exportAdapter";
import type { MapViewProps } from "./mapView";

export interface CacheFileInfo {
  name: string;
  sizeBytes: number;
  modifiedAt: number;
}

/** A directory of text files. A key is any string; the adapter derives the file's name from it. */
export interface CacheFilesAdapter {
  /** Rejects if there is no file for `key`. */
  readText(key: string): Promise<string>;
  writeText(key: string, text: string): Promise<void>;
  listFiles(): CacheFileInfo[];
  deleteFile(name: string): void;
  getSizeBytes(): number;
}

export interface StateStorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkAdapter {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** The device capabilities that the app uses. An entry point passes their implementations to `App`. */
export interface Adapters {
  cacheFiles: CacheFilesAdapter;
  stateStorage: StateStorageAdapter;
  network: NetworkAdapter;
  exports: ExportAdapter;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  appVersion: string;
  getCurrentTime: () => number;
  createUuid: () => string;
  copyText: (text: string) => Promise<void>;
  /** Calls `listener` with the URL that started the app and each later one. Returns the function that unsubscribes. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  playSelectionHaptic: () => void;
  /** Sets the appearance of native views, such as the keyboard and the date picker. */
  setNativeAppearance: (appearance: "system" | "light" | "dark") => void;
  lockOrientation: (orientation: "portrait" | "landscape") => Promise<void>;
}
