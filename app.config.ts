import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "eu.eurogauge.app";
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const ANDROID_DATE_PICKER_COLORS = {
  colorAccent: { light: "#B04C00", dark: "#FF9D42" },
  textColorPrimary: { light: "#0F1419", dark: "#F4F5F6" },
  textColorPrimaryInverse: { light: "#FFFFFF", dark: "#0F1419" },
  textColorSecondary: { light: "#63676D", dark: "#9AA1A9" },
  textColorSecondaryInverse: { light: "#FFF0E0", dark: "#38291B" },
  windowBackground: { light: "#FFFFFF", dark: "#1A1F25" },
};

const config: ExpoConfig = {
  name: "Eurogauge",
  slug: "eurogauge",
  scheme: "eurogauge",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // AsyncStorage is excluded from backups by default, which would lose saved selections on a new phone.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon-foreground.png",
      monochromeImage: "./assets/adaptive-icon-foreground.png",
      backgroundImage: "./assets/adaptive-icon-background.png",
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 112,
        backgroundColor: "#F7F7F8",
        dark: { backgroundColor: "#0F1419" },
      },
    ],
    ["@react-native-community/datetimepicker", { android: { datePicker: ANDROID_DATE_PICKER_COLORS } }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
