const androidPreset = require("jest-expo/android/jest-preset");

const aliases = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};

// Metro resolves these packages to their sources, where the worklets plugin
// finds the gesture callbacks. Jest would resolve the compiled builds.
const librarySources = {
  "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  "^react-native-gesture-handler$": "react-native-gesture-handler/src",
  "^react-native-gesture-handler/ReanimatedSwipeable$":
    "react-native-gesture-handler/src/components/ReanimatedSwipeable",
  "^react-native-gesture-handler/jest-utils$":
    "react-native-gesture-handler/src/jestUtils",
};

module.exports = {
  // The first screen test of a run also compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/{src,test}/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/platform/android/"],
      moduleNameMapper: aliases,
    },
    {
      displayName: "react-native",
      preset: "jest-expo/android",
      resolver: "react-native-worklets/jest/resolver.js",
      testMatch: [
        "<rootDir>/{src,test}/**/*.test.tsx",
        "<rootDir>/src/platform/android/**/*.test.ts",
      ],
      setupFiles: ["react-native-gesture-handler/jestSetup.js"],
      setupFilesAfterEnv: ["<rootDir>/test/support/setup-react-native.ts"],
      moduleNameMapper: { ...aliases, ...librarySources },
      transformIgnorePatterns: androidPreset.transformIgnorePatterns.map(
        (pattern) => pattern.replace("(?!(", "(?!(@gorhom|")
      ),
    },
  ],
};
