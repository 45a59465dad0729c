// The keyboard library's stand-in moves nothing, so these check what it is told.
import { fireEvent, screen } from "@testing-library/react-native"
import { Dimensions, ScrollView, View } from "react-native"
import { KeyboardEvents } from "react-native-keyboard-controller"
import { install } from "@/testing/install"
import { control, goTo, openApp, perform } from "@/testing/screens"

const FOOTER = 90

function around(element, isWanted) {
  for (let node = element; node; node = node.parent)
    if (isWanted(node.props)) return node
}

const risingFooter = async (button) =>
  around(await control(button), (props) => props.offset)

async function layOutFooter(button) {
  const footer = await risingFooter(button)
  await perform(() =>
    footer.props.onLayout({ nativeEvent: { layout: { height: FOOTER } } })
  )
}

const showKeyboard = (height) =>
  perform(() => {
    for (const [name, listener] of KeyboardEvents.addListener.mock.calls)
      if (name === "keyboardDidShow") listener({ height })
  })

beforeEach(async () => {
  await install()
  await openApp()
})

test.each([
  ["RecipeEdit", "Save"],
  ["StockCheck", "Confirm and shop"],
])(
  "on %s, fields stay clear of the footer that rises",
  async (name, button) => {
    await goTo(name, {})
    await layOutFooter(button)
    const form = screen
      .UNSAFE_getAllByType(ScrollView)
      .find(({ props }) => props.bottomOffset)
    expect(form.props.bottomOffset).toBeGreaterThan(FOOTER)
  }
)

test("a tab's footer does not rise", async () => {
  await goTo("Tabs", { screen: "Browser" })
  expect(await risingFooter("Use as ingredients")).toBeUndefined()
})

test("the instructions editor scrolls to the top and fits above the keyboard", async () => {
  ScrollView.prototype.getInnerViewRef.mockReturnValue({})
  View.prototype.measureLayout.mockImplementation((_, found) => found(0, 700))
  const { scrollTo } = ScrollView.prototype
  await goTo("RecipeEdit", {})
  await layOutFooter("Save")
  const editor = screen.getByLabelText("Instructions")
  await perform(() => fireEvent(editor, "focus"))
  scrollTo.mockClear()

  const { height } = Dimensions.get("window")
  await showKeyboard(height - 300)
  expect(scrollTo).toHaveBeenCalledWith({ y: 700 })
  const maxHeightOf = ({ style }) => [style].flat().at(-1)?.maxHeight
  expect(maxHeightOf(around(editor, maxHeightOf).props)).toBe(300 - 56 - FOOTER)

  await perform(() => fireEvent(editor, "blur"))
  scrollTo.mockClear()
  await showKeyboard(200)
  expect(scrollTo).not.toHaveBeenCalled()
})
