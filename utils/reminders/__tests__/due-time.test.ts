import * as fc from "fast-check"
import { dueAtField, suggestDue } from "../due-time"
import { formatDue } from "../format-due"

const NOW = new Date(2030, 0, 31, 22, 15, 20).getTime()

beforeEach(() => jest.useFakeTimers({ now: NOW }))
afterEach(() => jest.useRealTimers())

test("the suggestion is tomorrow afternoon", () => {
  expect(suggestDue(NOW)).toBe(new Date(2030, 1, 1, 17).getTime())
})

test("the suggestion for an earlier reminder passes its own rule", () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 5000 }), (minutes) => {
      const before = NOW + minutes * 60_000
      expect(dueAtField(before).isValidSync(suggestDue(NOW, before))).toBe(true)
    })
  )
})

test.each([
  ["2030-03-04T09:00", "2030-03-05T17:00", "2030-03-04T17:00"],
  ["2030-03-04T20:00", "2030-03-05T17:00", "2030-03-05T09:00"],
  ["2030-03-04T20:00", "2030-03-05T08:00", "2030-03-04T21:00"],
])("at %s, the suggestion before %s is not in the night", (...texts) => {
  const [now, before, expected] = texts.map((text) => new Date(text).getTime())
  expect(suggestDue(now, before)).toBe(expected)
})

test("an old time that has passed no longer limits the new one", () => {
  expect(dueAtField(NOW + 1000).isValidSync(NOW + 1000)).toBe(false)
  expect(dueAtField(NOW - 1000).isValidSync(NOW + 1000)).toBe(true)
})

test("the year shows only when it is another", () => {
  expect(formatDue(NOW)).not.toContain("2030")
  expect(formatDue(new Date(2031, 0, 9).getTime())).toContain("2031")
})
