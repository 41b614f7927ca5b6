const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}", "tests/**", "e2e/**"];
const HERMES_MESSAGE = "Hermes does not implement this API, although Jest and Chromium do.";

const LAYER_ZONES = [
  { target: "./src", from: ["./dev", "./tests", "./scripts"] },
  { target: "./index.ts", from: "./dev" },
  { target: "./src/modules", from: ["./src/components", "./src/store", "./src/screens", "./src/routes"] },
  { target: ["./src/components", "./src/store", "./src/adapters", "./src/theme"], from: "./src/screens" },
];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["RelativeTimeFormat", "PluralRules", "ListFormat", "DisplayNames", "Segmenter"].map((property) => ({
    object: "Intl",
    property,
  })),
];

const SYNTAX_MISSING_IN_HERMES = [
  // Iterator helpers, as in `map.values().filter(...)`.
  "MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
  // Options of Intl.NumberFormat that iOS ignores.
  "Property[key.name=/^(notation|signDisplay)$/]",
];

module.exports = defineConfig([
  globalIgnores(["server/", "**/dist/", "**/.expo/", "**/generated/", "android/", "ios/"]),
  expoConfig,
  {
    rules: {
      "import/order": ["error", { alphabetize: { order: "asc", caseInsensitive: true }, "newlines-between": "never" }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      "no-restricted-globals": [
        "error",
        ...["Temporal", "Iterator"].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-properties": [
        "error",
        ...PROPERTIES_MISSING_IN_HERMES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        ...SYNTAX_MISSING_IN_HERMES.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  { files: ["tests/support/setup.js"], languageOptions: { globals: { jest: "readonly" } } },
]);
