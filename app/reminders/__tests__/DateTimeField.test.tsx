import { dialogs } from "@react-native-community/datetimepicker"
import { fireEvent, render, screen } from "@testing-library/react-native"
import { Platform } from "react-native"
import { DateTimeField } from "../DateTimeField"

const VALUE = new Date(2030, 0, 9, 17).getTime()

test("Android opens one dialog for the date and one for the time", async () => {
  jest.replaceProperty(Platform, "OS", "android")
  const onChange = jest.fn()
  render(<DateTimeField label="When" value={VALUE} onChange={onChange} />)
  fireEvent.press(await screen.findByRole("button", { name: /^Date: / }))
  fireEvent.press(await screen.findByRole("button", { name: /^Time: / }))
  expect(dialogs.map(({ mode, value }) => [mode, value.getTime()])).toEqual([
    ["date", VALUE],
    ["time", VALUE],
  ])

  dialogs[1].onValueChange({}, new Date(2030, 0, 9, 8, 30, 41))
  expect(onChange).toHaveBeenCalledWith(new Date(2030, 0, 9, 8, 30).getTime())
})
