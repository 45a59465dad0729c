import { string } from "yup"
import { getCatalog } from "@/api/catalog/catalog-state"
import {
  setDeleted,
  setOwnQuantity,
  setShownAmount,
  setUnavailable,
} from "@/api/trip/line-service"
import { askText } from "@/components/sheets/ask-text"
import { showMenu, type MenuItem } from "@/components/sheets/menu"
import { report, reportWithUndo } from "@/hooks/useToast"
import type { ListLine } from "@/types/plan"
import { capitalised } from "@/utils/catalog/wording"
import { withUnitOf } from "@/utils/list/describe-line"
import { hasAmount, isStillToBuy } from "@/utils/list/line"
import {
  fieldText,
  listField,
  needField,
  type AmountField,
} from "@/utils/list/own-amounts"
import { openReminderSheet } from "../reminders/reminder-sheet"
import { AMOUNT_AND_UNIT_KEYPAD } from "./keypad"
import { LineNeeds } from "./LineNeeds"
import { productItems } from "./product-actions"

export async function markUnavailable(line: ListLine) {
  if (isStillToBuy(line) && (await report(setUnavailable(line.id, true)))) {
    await openReminderSheet(line)
  }
}

/** Asks for one of a line's quantities, in the unit that the screen shows it in. */
const askAmount = (
  line: ListLine,
  name: string,
  field: AmountField & { label: string },
  save: typeof setOwnQuantity
) =>
  askText({
    title: capitalised(name),
    input: {
      label: withUnitOf(field, field.label, getCatalog().units),
      ...AMOUNT_AND_UNIT_KEYPAD,
    },
    initial: hasAmount(line) ? fieldText(field.shown, field) : "",
    rule: string().defined(),
    save: (text) => save(line.id, text),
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
    capitalised(name),
    [
      {
        label: "Change amount",
        icon: "edit",
        run: () =>
          askAmount(
            line,
            name,
            {
              label: line.status === "ticked" ? "Bought" : "To buy",
              ...listField(line, getCatalog().units),
            },
            setShownAmount
          ),
      },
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
      ...productItems(line),
      removeItem(line, name, "Remove from list"),
    ],
    <LineNeeds line={line} />
  )

/** The sheet of a line in Stock Check. */
export const openStockMenu = (line: ListLine, name: string) =>
  showMenu(
    capitalised(name),
    [
      {
        label: "Change quantity",
        icon: "edit",
        run: () =>
          askAmount(
            line,
            name,
            { label: "Needed", ...needField(line, getCatalog().units) },
            setOwnQuantity
          ),
      },
      line.ownQty !== null && {
        label: "Use the plan's quantity",
        icon: "undo",
        run: () => report(setOwnQuantity(line.id, "")),
      },
      ...productItems(line),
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
