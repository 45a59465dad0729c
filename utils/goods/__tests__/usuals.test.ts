import { findUsuals } from "../usuals"

/** Each word is a trip, the earliest first, and each letter a good. Its quantity is the trip's number. */
const after = (trips) =>
  findUsuals(
    trips
      .split(" ")
      .map((trip, at) =>
        [...trip].map((productId) => ({
          productId,
          planId: String(at),
          quantity: at + 1,
        }))
      )
      .reverse()
      .flat()
  )

const letters = (found) =>
  found
    .map(({ id }) => id)
    .sort()
    .join("")

test.each([
  ["no trips", "", "", ""],
  ["one week", "abx", "abx", ""],
  ["a one-time good, a week on", "abx ab", "ab", "x"],
  ["a one-time good, two weeks on", "abx ab ab", "ab", ""],
  ["a good typed twice in one week", "ab abxx", "ab", "x"],
  ["a good of every third week", "abx ab ab abx ab", "abx", ""],
  ["a usual that was given up", "abx abx ab ab ab ab", "ab", ""],
  ["one huge trip", "abcdefghijklmnopqrst abcde abcde", "abcde", ""],
  ["top-up trips", "abcdefg a a ax a a", "abcdefgx", ""],
])("%s", (_, trips, usuals, lately) => {
  const found = after(trips)
  expect([letters(found.usuals), letters(found.lately)]).toEqual([
    usuals,
    lately,
  ])
})

test("a usual has all that was typed for it on its last full trip", () => {
  const [{ entries }] = after("abcd aabcd a").usuals
  expect(entries).toMatchObject([{ quantity: 2 }, { quantity: 2 }])
})
