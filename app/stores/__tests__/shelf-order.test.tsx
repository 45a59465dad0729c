import { fireEvent, screen } from "@testing-library/react-native"
import DraggableFlatList from "react-native-draggable-flatlist"
import { buildList } from "@/api/trip/list-service"
import { install, ok } from "@/testing/install"
import {
  enter,
  goTo,
  namesOf,
  openApp,
  openTab,
  perform,
  tap,
} from "@/testing/screens"
import { item, seedGoods } from "@/testing/seed"

const headings = () =>
  namesOf("heading").filter((name) => /^(Dairy|Produce)$/.test(name))

/** Jest has no gestures, so this reports the drop as the list itself would. */
function dragToTop(name) {
  const list = screen.UNSAFE_getByType(DraggableFlatList)
  const from = list.props.data.findIndex((shelf) => shelf.name === name)
  const data = [...list.props.data]
  data.unshift(...data.splice(from, 1))
  return perform(() => fireEvent(list, "dragEnd", { data, from, to: 0 }))
}

test("acceptance 2: the list follows the active store's shelves, and a drag at once", async () => {
  await install()
  await seedGoods(
    item(1, "l", "milk", "dairy"),
    item(6, null, "apples", "produce")
  )
  await ok(buildList())
  await openApp()
  await goTo("Stores")
  await tap("New store")
  await enter("Name", "Store B")
  await tap("Back")
  await tap("New store")
  await enter("Name", "Store A")
  await tap("Move Dairy up")
  await tap("Move Dairy up")
  await tap("Back")
  await tap("Back")
  await openTab("List")
  expect(headings()).toEqual(["Produce", "Dairy"])

  await tap("Store: Store B")
  await tap(/^Store A/, "radio")
  expect(headings()).toEqual(["Dairy", "Produce"])

  await goTo("Stores")
  await tap(/^Store A/, "button")
  await dragToTop("Produce")
  await tap("Back")
  await tap("Back")
  expect(headings()).toEqual(["Produce", "Dairy"])
})
