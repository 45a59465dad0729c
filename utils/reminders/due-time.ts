import { number } from "yup"
import { formatDue } from "./format-due"

const CHOOSE = "Choose a date and a time."
const SUGGESTED_HOUR = 17
const MINUTE = 60_000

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

/** Tomorrow afternoon, or halfway to `before` where that comes first. */
export function suggestDue(now: number, before?: number) {
  const tomorrow = new Date(now)
  tomorrow.setDate(tomorrow.getDate() + 1)
  const afternoon = tomorrow.setHours(SUGGESTED_HOUR, 0, 0, 0)
  return before && before > now && before <= afternoon
    ? Math.ceil((now + before) / 2 / MINUTE) * MINUTE
    : afternoon
}
