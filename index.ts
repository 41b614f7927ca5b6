import { registerRootComponent } from "expo";
import { createElement } from "react";
import { nativeAdapters } from "./src/adapters/native/nativeAdapters";
import { App } from "./src/App";
import { readApiUrl } from "./src/config";

const apiUrl = readApiUrl();

registerRootComponent(() => createElement(App, { adapters: nativeAdapters, apiUrl }));
