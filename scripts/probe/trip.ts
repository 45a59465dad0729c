import { unwrap } from "@/api/common/actions"
import {
  setDeleted,
  setOwnQuantity,
  setStock,
  setTicked,
  setUnavailable,
} from "@/api/trip/line-service"
import {
  buildList,
  finishShopping,
  unheldLineIds,
} from "@/api/trip/list-service"
import { loadPlan, setServings } from "@/api/trip/plan-service"
import {
  markFired,
  planReminder,
  remindAgain,
  remindOfLine,
} from "@/api/trip/reminder-service"
import { getTrip } from "@/api/trip/trip-state"
import { withStatus } from "@/utils/reminders/match"
import { planCaptured } from "./capture"
import { linesToBuy, onLinesOf, typeGoods } from "./lines"
import { newPhones, sendList, swapPhones } from "./phones"

const DAY_MS = 24 * 60 * 60 * 1000

let daysWaited = 0
const realNow = Date.now
Date.now = () => realNow() + daysWaited * DAY_MS

export const STEPS = {
  recipe: (name: string, servings: number, text: string) =>
    planCaptured(name, text, servings),
  async servings(name: string, servings: number) {
    for (const item of unwrap(await loadPlan()).items) {
      if (item.kind === "recipe" && item.recipeName === name)
        unwrap(await setServings(item.id, servings))
    }
  },
  good: typeGoods,
  stock: (name: string, text: string) =>
    onLinesOf(name, (id) => setStock(id, text)),
  own: (name: string, text: string) =>
    onLinesOf(name, (id) => setOwnQuantity(id, text)),
  tick: (name: string) => onLinesOf(name, (id) => setTicked(id, true)),
  untick: (name: string) => onLinesOf(name, (id) => setTicked(id, false)),
  delete: (name: string) => onLinesOf(name, (id) => setDeleted(id, true)),
  async remind(name: string) {
    await onLinesOf(name, (id) => setUnavailable(id, true))
    await onLinesOf(name, (id) => remindOfLine(id, Date.now() + 3 * DAY_MS))
  },
  async finish() {
    unwrap(await finishShopping(getTrip().plan.id, unheldLineIds(getTrip())))
  },
  async wait() {
    daysWaited += 7
    unwrap(await markFired())
    for (const { id } of withStatus(getTrip().reminders, "fired"))
      unwrap(await planReminder(id))
  },
  send: sendList,
  swap: swapPhones,
}

type Step = [keyof typeof STEPS, ...never[]]

/** Updates the list. A reminder that it overtakes keeps its time. */
export async function afterStep() {
  unwrap(await buildList())
  for (const { id, dueAt, awaitsAnswer } of getTrip().reminders.values()) {
    if (awaitsAnswer) unwrap(await remindAgain(id, dueAt))
  }
}

/** Runs a shopping trip on new phones, accepting whatever is preselected. */
export async function answer({ steps }: { steps: Step[] }) {
  await newPhones()
  for (const [verb, ...values] of steps) {
    const run: (...values: never[]) => unknown = STEPS[verb]
    await run(...values)
    await afterStep()
  }
  return { lines: linesToBuy() }
}
