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

// The testing library waits a moment before it unmounts a finished test's
// screens. A list's own timer that fires just then is no fault of the test.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = true))
afterEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))
