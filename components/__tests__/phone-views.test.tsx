// Where React Native draws otherwise on a phone than in a browser.
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { useState } from "react"
import { Text } from "react-native"
import { THEMES } from "@/constants/theme"
import { openSheet } from "@/hooks/useSheets"
import { AMOUNT_KEYPAD, Field } from "../forms/Field"
import { PickerField } from "../forms/PickerField"
import { SheetHost } from "../sheets/SheetHost"

test("a picker field has the background of a text field", () => {
  render(<PickerField label="Unit" value="g" onPress={jest.fn()} />)
  expect(screen.getByRole("button")).toHaveStyle({
    backgroundColor: THEMES.light.sheet,
  })
})

/** A phone leaves out a view that only lays out its children (ViewShadowNode.cpp). */
function realViewsAround({ parent }) {
  if (!parent) return 0
  const { collapsable = true, "aria-hidden": isHidden } = parent.props
  const isReal = parent.type === "View" && (!collapsable || !!isHidden)
  return Number(isReal) + realViewsAround(parent)
}

test("the screens keep their native parent when a sheet opens", () => {
  render(
    <SheetHost>
      <Text>Screens</Text>
    </SheetHost>
  )
  const screens = screen.getByText("Screens")
  const before = realViewsAround(screens)
  act(() => void openSheet("Options", () => null))
  expect(screens).not.toBeVisible()
  expect(realViewsAround(screens)).toBe(before)
})

/** Android selects all on focus, and again at the first layout after it (ReactEditText.kt). */
function typeWhileRowGrows(field, keys) {
  let isSelected = field.props.selectTextOnFocus
  fireEvent(field, "focus")
  for (const [at, key] of [...keys].entries()) {
    fireEvent.changeText(field, isSelected ? key : field.props.value + key)
    isSelected = at === 0 && field.props.selectTextOnFocus
  }
  fireEvent(field, "blur")
}

function AmountField() {
  const [text, setText] = useState("")
  return (
    <Field
      label="At home"
      value={text}
      onChangeText={setText}
      {...AMOUNT_KEYPAD}
    />
  )
}

test("a typed amount keeps its first digit, and replaces the amount before", () => {
  render(<AmountField />)
  const field = screen.getByLabelText("At home")
  for (const amount of ["250", "100"]) {
    typeWhileRowGrows(field, amount)
    expect(field).toHaveDisplayValue(amount)
  }
})
