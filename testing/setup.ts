import { configureGlobal } from "fast-check"

// Property tests are repeatable.
configureGlobal({ seed: 20270106 })

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default
)
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest")
)
