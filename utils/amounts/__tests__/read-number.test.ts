import { readNumber } from "../read-number"

describe("readNumber", () => {
  it.each([
    ["0", 0],
    [" 12 ", 12],
    ["1,5", 1.5],
    ["1.5", 1.5],
    [".5", 0.5],
    ["2.", 2],
    ["2/3", 2 / 3],
    ["1 ½", 1.5],
    ["2⅔", 2 + 2 / 3],
    ["1-1/4", 1.25],
    ["¹⁄₁₆", 1 / 16],
    ["２５０", 250],
    ["1,000,000", 1e6],
    ["1.234,5", 1234.5],
  ])("reads %j", (text, value) => {
    expect(readNumber(text)).toBeCloseTo(value, 9)
  })

  it.each([
    "",
    "-1",
    "two",
    "1/0",
    "1 1/0",
    "0/0",
    "2 g",
    "1.2.3",
    "1e3",
    "1 2",
    "2-3",
  ])("refuses %j", (text) => expect(readNumber(text)).toBeNull())

  it("takes three digits after the mark as thousands only of a small unit", () => {
    expect(readNumber("1,200", "g")).toBe(1200)
    expect(readNumber("1,200", "kg")).toBe(1.2)
    expect(readNumber("1,200")).toBe(1.2)
    expect(readNumber("0,200", "g")).toBe(0.2)
  })
})
