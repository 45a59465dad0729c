import { getCatalog } from "@/api/catalog/catalog-state"
import { moveProduct } from "@/api/catalog/product-service"
import {
  setDeleted,
  setOwnQuantity,
  setShownAmount,
  setUnavailable,
} from "@/api/trip/line-service"
import { AMOUNT_KEYPAD } from "@/components/forms/Field"
import { askText } from "@/components/sheets/ask-text"
import { showMenu, type MenuItem } from "@/components/sheets/menu"
import { pickCategory } from "@/components/sheets/pick"
import { report, reportWithUndo } from "@/hooks/useToast"
import type { ListLine } from "@/types/plan"
import { formatQuantity } from "@/utils/amounts/format"
import { shownQuantity, withUnitOf } from "@/utils/list/describe-line"
import { hasAmount, isStillToBuy, wanted } from "@/utils/list/line"
import { factorField, stockField, typedIn } from "@/utils/validation/fields"
import { openReminderSheet } from "../reminders/reminder-sheet"
import { LineNeeds } from "./LineNeeds"

export async function markUnavailable(line: ListLine) {
  if (isStillToBuy(line) && (await report(setUnavailable(line.id, true)))) {
    await openReminderSheet(line)
  }
}

/** The field of a sheet that asks for one of a line's quantities. */
function amountInput(line: ListLine, label: string, quantity: number) {
  return {
    input: {
      label: withUnitOf(line, label, getCatalog().units),
      ...AMOUNT_KEYPAD,
    },
    initial: hasAmount(line) ? formatQuantity(quantity, line.unitId) : "",
  }
}

const moveItem = ({ productId }: ListLine, name: string): MenuItem => ({
  label: "Move to another shelf",
  icon: "swap-vert",
  async run() {
    const current = getCatalog().products.byId.get(productId)?.categoryId
    const categoryId = await pickCategory(
      getCatalog(),
      `Shelf for ${name}`,
      current
    )
    if (categoryId) await report(moveProduct(productId, categoryId))
  },
})

const removeItem = (
  { id }: ListLine,
  name: string,
  label: string
): MenuItem => ({
  label,
  icon: "delete-outline",
  isDanger: true,
  run: () =>
    reportWithUndo(setDeleted(id, true), `Removed ${name}`, () =>
      setDeleted(id, false)
    ),
})

/** The sheet of a line on the list. */
export const openLineMenu = (line: ListLine, name: string) =>
  showMenu(
    name,
    [
      {
        label: "Change amount",
        icon: "edit",
        run: () =>
          askText({
            title: name,
            ...amountInput(
              line,
              line.status === "ticked" ? "Bought" : "To buy",
              shownQuantity(line)
            ),
            rule: typedIn(line.unitId, factorField),
            save: (quantity) => setShownAmount(line.id, quantity),
          }),
      },
      moveItem(line, name),
      line.status === "open" && {
        label: "Mark unavailable",
        icon: "block",
        run: () => markUnavailable(line),
      },
      line.status === "unavailable" && {
        label: "Set a reminder",
        icon: "alarm",
        run: () => openReminderSheet(line),
      },
      line.status === "unavailable" && {
        label: "Mark available",
        icon: "undo",
        run: () => report(setUnavailable(line.id, false)),
      },
      removeItem(line, name, "Remove from list"),
    ],
    <LineNeeds line={line} />
  )

/** The sheet of a line in Stock Check. */
export const openStockMenu = (line: ListLine, name: string) =>
  showMenu(
    name,
    [
      {
        label: "Change quantity",
        icon: "edit",
        run: () =>
          askText({
            title: name,
            ...amountInput(line, "Needed", wanted(line)),
            rule: typedIn(line.unitId, stockField),
            save: (quantity) => setOwnQuantity(line.id, quantity),
          }),
      },
      line.ownQty !== null && {
        label: "Use the plan's quantity",
        icon: "undo",
        run: () => report(setOwnQuantity(line.id, null)),
      },
      moveItem(line, name),
      line.isDeleted
        ? {
            label: "Restore line",
            icon: "restore",
            run: () => report(setDeleted(line.id, false)),
          }
        : removeItem(line, name, "Delete line"),
    ],
    <LineNeeds line={line} />
  )
