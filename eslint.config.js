const { fixupPluginRules } = require("@eslint/compat")
const expo = require("eslint-config-expo/flat")
const jest = require("eslint-plugin-jest")
const prettier = require("eslint-plugin-prettier/recommended")
const reactNative = require("eslint-plugin-react-native")

// A folder may import only from those after it.
const LAYERS = ["app", "components", "hooks", "api", "database", "utils"]
const BASE = ["types", "constants"]
const TESTS = ["**/__tests__/**", "testing/**"]
const filesOf = (folders) => folders.map((name) => `${name}/**/*.{ts,tsx}`)

const ABSENT = "Hermes, the phone's JavaScript engine, does not have it."
const absent = (object, properties) =>
  properties.map((property) => ({ object, property, message: ABSENT }))

module.exports = [
  { ignores: ["dist", ".expo", "android", "ios", "test-results"] },
  ...expo,
  {
    files: ["*.js", "scripts/**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: filesOf([...LAYERS, ...BASE]),
    ignores: TESTS,
    plugins: { "react-native": fixupPluginRules(reactNative) },
    rules: {
      "react-native/no-inline-styles": "error",
      "react-native/no-unused-styles": "error",
      "react-native/no-color-literals": "error",
      "@typescript-eslint/no-explicit-any": "error",
      "no-console": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...LAYERS.slice(1).map((target, above) => ({
              target,
              from: LAYERS.slice(0, above + 1),
            })),
            { target: BASE, from: LAYERS },
            { target: ["app", "components", "hooks"], from: "database" },
            { target: "components", from: "api", except: ["./device"] },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        ...["crypto", "DOMParser"].map((name) => ({ name, message: ABSENT })),
      ],
      "no-restricted-properties": [
        "error",
        ...absent(undefined, ["toSorted"]),
        ...absent("Object", ["groupBy"]),
        ...absent("Map", ["groupBy"]),
        ...absent("Intl", ["PluralRules", "Segmenter", "ListFormat"]),
        ...absent("Intl", ["RelativeTimeFormat"]),
        { property: "localeCompare", message: "Slow on Android: use byName." },
        {
          object: "Alert",
          message: "It does nothing on the web: use a sheet.",
        },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: ABSENT },
      ],
    },
  },
  {
    files: filesOf(["utils"]),
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo|zustand)",
              message: "The rules are pure: no React and no I/O.",
            },
          ],
        },
      ],
    },
  },
  { files: TESTS, ...jest.configs["flat/recommended"] },
  {
    files: ["testing/**"],
    rules: {
      "@typescript-eslint/no-require-imports": "off",
      "jest/no-export": "off",
    },
  },
  // Tests import the extra exports of stand-ins, which the real libraries lack.
  {
    files: TESTS,
    rules: {
      "import/named": "off",
      "import/namespace": "off",
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect*"] }],
    },
  },
  prettier,
]
