const ESM_PACKAGE_PREFIXES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "@reduxjs",
  "immer",
  "react-redux",
  "d3-",
  "internmap",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/tests"],
    testMatch,
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/setup.js"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setupAfterEnv.js"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join("|")})`,
      "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
    ],
    // Selects the Node build of axios; under Jest its React Native build resolves 5xx responses.
    moduleNameMapper: { "^axios$": require.resolve("axios") },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("ios", ["**/*.test.ts?(x)"]),
    createProject("android", ["<rootDir>/tests/acceptance/*.test.tsx"]),
  ],
};
