import { render, screen } from "@testing-library/react-native"
import { CrashGuard } from "@/components/CrashGuard"
import { HELP } from "@/constants/help"
import { STACK_SCREENS, TAB_SCREENS } from "../navigation/screens"

test("every screen has a Help topic that explains its controls", () => {
  const unexplained = Object.keys({ ...TAB_SCREENS, ...STACK_SCREENS }).filter(
    (name) =>
      !HELP[name].summary || Object.keys(HELP[name].controls).length === 0
  )
  expect(unexplained).toEqual([])
})

test("a render error gets a plain message", () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined)
  const Broken = () => {
    throw new Error("broken")
  }
  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>
  )
  expect(screen.getByText(/Everything you saved is safe/)).toBeTruthy()
})
