// Short trips on the real services, each with what must be left to buy.
import { mergeProducts, saveEquivalent } from "@/api/catalog/product-service"
import { turnUnitIntoSynonym } from "@/api/catalog/unit-service"
import { linesToBuy, onLinesOf, productId } from "@/scripts/probe/lines"
import { newPhones } from "@/scripts/probe/phones"
import { afterStep, STEPS as PROBE_STEPS } from "@/scripts/probe/trip"
import { ok } from "@/testing/install"
import { setCombining } from "../combine-service"
import { setAllInStock, setDeleted, setShownAmount } from "../line-service"
import { editGood, loadPlan, removeFromPlan } from "../plan-service"
import { setRunningLow, setStaples } from "../staple-service"

const entryId = async (nth) =>
  (await ok(loadPlan())).items.find(({ position }) => position === nth - 1).id

let dinners = 0

const STEPS = {
  ...PROBE_STEPS,
  cook: (text) => PROBE_STEPS.recipe(`Dinner ${++dinners}`, 4, text),
  serve: (count) => PROBE_STEPS.servings(`Dinner ${dinners}`, +count),
  have: (name) => onLinesOf(name, (id) => setAllInStock(id, true)),
  show: (name, text) => onLinesOf(name, (id) => setShownAmount(id, text)),
  restore: (name) => onLinesOf(name, (id) => setDeleted(id, false)),
  unplan: async (nth) => ok(removeFromPlan(await entryId(nth))),
  edit: async (quantity, unitId = null) =>
    ok(editGood(await entryId(1), { quantity: +quantity, unitId, note: "" })),
  combine: (state) => ok(setCombining(state !== "off")),
  staple: (name) => ok(setStaples([[productId(name), true]])),
  low: (name) => ok(setRunningLow(productId(name), true)),
  weigh: (name, grams) =>
    ok(
      saveEquivalent(productId(name), {
        unitId: null,
        quantity: +grams,
        inUnitId: "g",
      })
    ),
  define: (unitId, grams) => ok(turnUnitIntoSynonym(unitId, "g", +grams)),
}

/** "good 2 l milk; stock milk: 500 ml" */
async function take(steps) {
  for (const step of steps.split("; ")) {
    const [verb, ...words] = step.split(" ")
    await STEPS[verb](...words.join(" ").split(": "))
    await afterStep()
  }
  return linesToBuy()
    .map(({ shown }) => shown)
    .join(" / ")
}

const trips = (table) =>
  table
    .trim()
    .split("\n")
    .map((row) => row.split("→").map((cell) => cell.trim()))

beforeEach(newPhones)

describe.each(
  Object.entries({
    "own quantities": `
    cook 8 eggs; own eggs: 4; tick eggs; serve 3 →
    cook 200 g ham; delete ham; serve 2; serve 4 →
    cook 500 g rice; own rice: 1000; good 100 g rice → Rice, 1.1 kg
    cook 8 eggs; own eggs: 4; good 6 eggs; serve 2 → Eggs, 10
    cook 0.08 kg flour; stock flour: 50 → Flour, 30 g
    good milk; show milk: 3 bottles; cook 100 ml milk; unplan 2 → Milk, 3 bottles
    good milk; show milk: 2 l; edit 2: l → Milk, 2 l
    good 2 apples; show apples: 6; edit 1: kg → Apples, 1 kg
    good milk; own milk: 0; good milk → Milk`,
    "typed goods": `
    good bread; tick bread; good bread → Bread
    cook 400 ml milk; delete milk; good 200 ml milk; unplan 1 → Milk, 200 ml
    cook 6 eggs; have eggs; good 6 eggs; unplan 1 → Eggs, 6
    cook 2 eggs; stock eggs: 6; good 6 eggs; good 4 eggs; unplan 3 → Eggs, 6
    cook 2 eggs; stock eggs: 6; good 6 eggs; stock eggs: 2 → Eggs, 6
    cook 400 ml milk; stock milk: 300; good milk; serve 2 → Milk, at least 200 ml
    cook 400 ml milk; delete milk; good 200 ml milk; delete milk; restore milk → Milk, 200 ml
    good 6 eggs; tick eggs; edit 4; edit 6 →
    cook 100 ml milk; good milk; finish → Milk, at least 100 ml`,
    reminders: `
    good 250 g coffee; remind coffee; good 500 g coffee; finish; wait → Coffee, 750 g
    good 2 carrots; remind carrots; own carrots: 4; finish; wait → Carrots, 4
    good 1 kg coffee; remind coffee; finish; cook 1 tbsp coffee; tick coffee; finish; wait → Coffee, 1 kg
    good 1 kg coffee; remind coffee; tick coffee; untick coffee; finish; wait → Coffee, 1 kg
    good 1 kg coffee; remind coffee; have coffee; finish; wait →
    cook 100 ml milk; good milk; remind milk; finish; wait → Milk, at least 100 ml
    good 2 cans chickpeas; remind chickpeas; finish; cook 2 (400 g) cans chickpeas; tick chickpeas; finish; wait →
    good 1 cup rice; remind rice; finish; cook 1 cup cooked rice; tick rice; finish; wait → Rice, 1 cup`,
    "two phones": `
    good 2 l milk; send; remind milk; finish; swap; send; wait → Milk, 2 l
    good 2 l milk; send; remind milk; swap; finish; send; wait → Milk, 2 l
    good 2 l milk; send; tick milk; swap; good 1 l milk; finish; swap; send; swap; send → Milk, 1 l
    good 2 l milk; remind milk; send; tick milk; swap; finish; swap; send; wait →
    cook 2 onions; cook 300 g onions; send; combine; tick onions; send →
    cook 3 cups cooked rice; send; combine; tick rice; send →
    good milk; send; good 1 l milk; tick milk; send →
    cook 3 cloves garlic; send; combine → Garlic, 1 head, Need 3 cloves`,
    staples: `
    cook 1 tsp salt; cook 5 g salt; staple salt; low salt → Salt
    cook 1 tsp salt; staple salt; low salt; tick salt; serve 8 →
    cook 2 tbsp olive oil; staple olive oil; low olive oil; finish → Olive oil
    cook 3 kg flour; staple flour; low flour → Flour, at least 3 kg`,
    amounts: `
    cook 1 pinch saffron; tick saffron; serve 8 →
    cook 1 tsp salt; cook 1 pinch salt; have salt; unplan 1 →
    cook 1 tsp salt; cook 1 pinch salt; define pinch: 0.4; combine; tick salt →
    cook 1 cinnamon stick; cook 2 sticks cinnamon → Cinnamon stick, 3
    cook 1 piece (10 g) ginger; cook 40 g ginger → Ginger, 50 g
    cook 2 fennel → Fennel, 2
    good 0.5 g saffron → Saffron, 0.5 g
    cook 1 stick butter; cook 4 tbsp butter; tick butter; cook 2 tbsp butter →
    cook 1 onion (300 g); cook 1 onion (80 g); cook 2 onions → Onions, 4
    cook 1 (28 oz) can chickpeas; cook 1 (8 oz) can chickpeas → Chickpeas, 2 cans, 28 oz each, need 2¼ lb
    cook 1 (400 g) can chickpeas; cook 2 cans chickpeas; stock chickpeas: 2; unplan 1 →
    cook 300 g onions; tick onions; cook 2 onions; combine; combine off → Onions, 2
    cook 2 onions; cook 300 g onions; weigh onions: 100 → Onions, about 5`,
  })
)("%s", (_, table) => {
  test.each(trips(table))("%s → %s", async (steps, left) => {
    expect(await take(steps)).toBe(left)
  })
})

test("a merge can be undone after the first tick, but not once a good was added", async () => {
  const merge = () =>
    ok(mergeProducts([[productId("zorbit"), productId("quelp")]]))
  await take("good jam, 2 zorbit, 3 quelp")
  const first = await merge()
  await take("tick jam")
  await ok(first.undo())
  const second = await merge()
  await take("good 1 box quelp")
  expect((await second.undo()).problem.message).toMatch(/changed since/)
})
