jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => {
  const reanimatedMock = require("react-native-reanimated/mock");
  // The bottom sheet needs both overrides.
  return { ...reanimatedMock, makeMutable: reanimatedMock.useSharedValue, useReducedMotion: () => true };
});
