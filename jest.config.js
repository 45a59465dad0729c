module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["**/__tests__/**/*.test.{ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
  // The first test of a file also compiles the screens that it opens.
  testTimeout: 120000,
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    "^uuid$": require.resolve("uuid"),
    // Their sources, as on the phone: the CommonJS builds hold outdated worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src",
  },
  transformIgnorePatterns: [
    "node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation))",
  ],
}
