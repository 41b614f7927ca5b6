import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APPLICATION_ID = "eu.eurogauge.app";
const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: "Eurogauge",
  slug: "eurogauge",
  scheme: "eurogauge",
  version,
  platforms: ["ios", "android"],
  // The app locks the orientation itself, so that the full-screen chart can rotate.
  orientation: "default",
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
    ["expo-screen-orientation", { initialOrientation: "PORTRAIT_UP" }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
