import { number } from "yup"
import { formatDue } from "./format-due"

const CHOOSE = "Choose a date and a time."
const MORNING = 9
const AFTERNOON = 17
const MINUTE = 60_000
const HOUR = 60 * MINUTE

/** A time still to come and, where `before` is too, earlier than that. */
export const dueAtField = (before?: number) =>
  number()
    .typeError(CHOOSE)
    .required(CHOOSE)
    .test("due", (dueAt, { createError }) => {
      if (dueAt <= Date.now())
        return createError({ message: "Choose a time in the future." })
      if (before && before > Date.now() && dueAt >= before)
        return createError({
          message: `Choose a time before ${formatDue(before)}.`,
        })
      return true
    })

/** Tomorrow afternoon or, to come before `before`, another waking hour. */
export function suggestDue(now: number, before?: number) {
  function at(daysAhead: number, hour: number) {
    const day = new Date(now)
    day.setDate(day.getDate() + daysAhead)
    return day.setHours(hour, 0, 0, 0)
  }
  const usual = at(1, AFTERNOON)
  if (!before || before <= now) return usual
  const soon = now + Math.min((before - now) / 2, HOUR)
  return (
    [usual, at(0, AFTERNOON), at(1, MORNING)].find(
      (time) => time >= soon && time < before
    ) ?? Math.ceil(soon / MINUTE) * MINUTE
  )
}
