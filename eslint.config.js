const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A layer imports only the layers that follow it.
const LAYERS = [
  "app",
  "components",
  "hooks",
  "context",
  "engine",
  "db",
  "platform",
  "tasks",
  "schedule",
  "constants",
  "utils",
].map((layer) => `./src/${layer}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1),
  message: "A layer imports only the layers below it.",
}));

const HERMES_MESSAGE = "Hermes does not provide this built-in.";
const TIME_ZONE_MESSAGE =
  "Hermes keeps the old zone after a zone change. Use TimeZone and UTC methods.";

module.exports = defineConfig([
  { ignores: ["android/", "**/dist/", "**/.expo/", "coverage/"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "never",
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["src/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: "./src", from: ["./dev", "./test", "./benchmarks"] },
            {
              target: LAYERS.filter((layer) => layer !== "./src/platform"),
              from: ["./src/platform/android", "./modules"],
              message: "Only index.ts imports the Android services.",
            },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: HERMES_MESSAGE },
        "__DEV__",
        "document",
        "window",
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { object: "AbortSignal", property: "timeout" },
          { object: "AbortSignal", property: "any" },
          { object: "signal", property: "reason" },
          { property: "throwIfAborted" },
          { property: "toSorted" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "ListFormat" },
          { object: "Intl", property: "Segmenter" },
        ].map((builtIn) => ({ ...builtIn, message: HERMES_MESSAGE })),
        {
          object: "Platform",
          property: "OS",
          message: "The app is Android-only.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "NewExpression[callee.name='Date'][arguments.length!=1]",
          message: TIME_ZONE_MESSAGE,
        },
        {
          selector:
            "CallExpression > MemberExpression[property.name=/^(get(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String)$/]",
          message: TIME_ZONE_MESSAGE,
        },
      ],
    },
  },
  {
    files: ["src/{engine,db,platform,tasks,schedule,constants,utils}/**"],
    ignores: ["src/platform/android/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?react|@?expo|zustand)",
              message: "This layer runs headless and in plain Node.",
            },
          ],
        },
      ],
    },
  },
]);
