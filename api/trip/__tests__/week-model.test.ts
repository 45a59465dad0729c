// Random weeks on two phones, run on the real services beside a plain ledger.
import * as fc from "fast-check"
import { getCatalog } from "@/api/catalog/catalog-state"
import {
  mergeProducts,
  removeEquivalent,
  saveEquivalent,
} from "@/api/catalog/product-service"
import { deleteProductSynonym } from "@/api/catalog/synonym-service"
import { newPhones, sendList, swapPhones } from "@/scripts/probe/phones"
import { ok, restart } from "@/testing/install"
import { Ledger } from "@/testing/ledger"
import {
  item,
  lineOf,
  linesOf,
  productNamed,
  seedGoods,
  seedRecipe,
} from "@/testing/seed"
import { sumOf } from "@/utils/amounts/pour"
import { goodOfProduct } from "@/utils/goods-guide/find-good"
import { required, toBuy } from "@/utils/list/line"
import { setCombining } from "../combine-service"
import {
  setCleared,
  setDeleted,
  setOwnQuantity,
  setStock,
  setTicked,
  setUnavailable,
} from "../line-service"
import { buildList, finishShopping, unheldLineIds } from "../list-service"
import {
  loadPlan,
  planRecipe,
  removeFromPlan,
  setServings,
} from "../plan-service"
import {
  markFired,
  planReminder,
  remindAgain,
  remindOfLine,
} from "../reminder-service"
import { setStaples } from "../staple-service"
import { getTrip } from "../trip-state"

// Goods that the guide does not know, so that no estimate enters the ledger.
const NAMES = ["zorbit", "quelp"]
const GRAMS = { g: 1, kg: 1000 }
// For one serving. The carrots are there to be joined and parted.
const RECIPES = [
  [
    [100, "g", "zorbit"],
    [1, null, "carrots"],
  ],
  [
    [0.05, "kg", "zorbit"],
    [25, "g", "quelp"],
    [75, "g", "carrots"],
  ],
]
const DAY = 86_400_000

let now = Date.UTC(2030, 0, 7)
let phone, otherPhone

const idOf = (name) => productNamed(name).id
const reminders = () =>
  [...getTrip().reminders.values()].filter(({ isResting }) => !isResting)
const meals = async () =>
  (await ok(loadPlan())).items.filter(({ kind }) => kind === "recipe")

function cook(recipeId, servings) {
  for (const [quantity, unitId, name] of RECIPES[
    phone.recipeIds.indexOf(recipeId)
  ]) {
    const account = phone.ledger.accounts.get(name)
    if (account) account.cooked += quantity * GRAMS[unitId] * servings
  }
}

const onMeal = (step) => async (n, amount) => {
  const all = await meals()
  if (all.length > 0) await step(all[n % all.length], amount)
}

const onAccount = (step) => (n, amount) => {
  const name = NAMES[n % NAMES.length]
  return step(phone.ledger.accounts.get(name), name, 50 * amount, n)
}

const onLine = (step) =>
  onAccount(
    (account, name, grams) =>
      account.need > 0 && step(account, lineOf(name).id, grams)
  )

/** What a carrot weighs, if its lines are joined. */
const carrotWeight = () =>
  productNamed("carrots").equivalents[0]?.quantity ??
  (getTrip().plan.isCombining &&
    goodOfProduct(productNamed("carrots"), getCatalog()).grams.piece)

/** Stock and purchases weigh the same after the lines were joined or parted. */
async function expectCarrotsKept(action) {
  const [old, oldWeight] = [linesOf("carrots"), carrotWeight()]
  await ok(action())
  const [lines, weight] = [linesOf("carrots"), carrotWeight()]
  const isRepriced = oldWeight && weight && old[0]?.unitId !== lines[0]?.unitId
  const settledOn = (some) =>
    sumOf(
      some.map(
        (line) =>
          (line.stockQty + line.boughtQty) *
          (isRepriced
            ? 1 / required(line)
            : (GRAMS[line.unitId] ?? (oldWeight || weight || 1)))
      )
    )
  expect(settledOn(lines)).toBeCloseTo(settledOn(old), 4)
}

const STEPS = {
  async plan(n, servings) {
    const id = phone.recipeIds[n % RECIPES.length]
    await ok(planRecipe(id, servings))
    cook(id, servings)
  },
  changeServings: onMeal(async (meal, servings) => {
    await ok(setServings(meal.id, servings))
    cook(meal.recipeId, servings - meal.servings)
  }),
  unplan: onMeal(async (meal) => {
    await ok(removeFromPlan(meal.id))
    cook(meal.recipeId, -meal.servings)
  }),
  type: onAccount(async (account, name, grams, n) => {
    await seedGoods(
      n % 3 ? item(grams, "g", name) : item(grams / 1000, "kg", name)
    )
    account.add({ grams })
  }),
  stock: onLine(async (account, id, grams) => {
    if (account.isDeleted) return
    await ok(setStock(id, `${grams} g`))
    account.stock = grams
  }),
  own: onLine(async (account, id, grams) => {
    await ok(setOwnQuantity(id, `${grams} g`))
    Object.assign(account, {
      own: { grams, at: account.need },
      added: [],
      dropped: 0,
      isDeleted: false,
    })
  }),
  tick: onLine(async (account, id) => {
    await ok(setTicked(id, true))
    if (account.open > 0) account.buy((account.lastTick = account.open))
  }),
  untick: onLine(async (account, id) => {
    await ok(setTicked(id, false))
    if (!account.isTicked) return
    account.buy(-account.lastTick)
    account.lastTick = account.bought
  }),
  remove: onLine(async (account, id) => {
    await ok(setDeleted(id, true))
    Object.assign(account, {
      dropped: account.dropped + account.open,
      isDeleted: true,
    })
  }),
  remind: onLine(async (account, id) => {
    if (account.open === 0) return
    await ok(setUnavailable(id, true))
    await ok(remindOfLine(id, now + 3 * DAY))
    account.hasReminder = true
  }),
  async wait() {
    now += 7 * DAY
    await ok(markFired())
    for (const { id } of reminders()) await ok(planReminder(id))
    for (const account of phone.ledger.accounts.values()) {
      account.hasReminder &&= account.open === 0
      account.planReminders()
    }
  },
  clear: () => ok(setCleared([...getTrip().lines.keys()], true)),
  async finish() {
    await ok(finishShopping(getTrip().plan.id, unheldLineIds(getTrip())))
    phone.ledger.finish()
  },
  async swap() {
    await swapPhones()
    ;[phone, otherPhone] = [otherPhone, phone]
  },
  async send() {
    await sendList()
    ;[phone, otherPhone] = [otherPhone, phone]
    phone.ledger.receive(otherPhone.ledger)
  },
  staple: onAccount(async (account, name) => {
    await ok(setStaples([[idOf(name), (account.isStaple = !account.isStaple)]]))
  }),
  merge: onAccount(async (account, name, grams) => {
    await seedGoods(item(grams, "g", "blenk"))
    await ok(setStock(lineOf("blenk").id, "25 g"))
    await ok(mergeProducts([[idOf(name), idOf("blenk")]]))
    await ok(
      deleteProductSynonym(getCatalog().productSynonyms.byKey.get("blenk").id)
    )
    if (account.own) {
      const { balance, atHome, bought, dropped, need } = account
      account.own = {
        grams: balance + atHome + bought + dropped + grams,
        at: need + grams,
      }
      account.added = []
    }
    account.goods.push({ grams })
    account.stock += 25
    for (const good of account.added) good.after += 25
    account.isDeleted = false
  }),
  async seeToCarrots(n) {
    const line = linesOf("carrots")[n % 2]
    if (line)
      await ok(n % 3 ? setTicked(line.id, true) : setStock(line.id, "1"))
  },
  combine: () =>
    expectCarrotsKept(() => setCombining(!getTrip().plan.isCombining)),
  weighCarrots: (n, amount) =>
    expectCarrotsKept(() =>
      n % 2
        ? removeEquivalent(idOf("carrots"), null)
        : saveEquivalent(idOf("carrots"), {
            unitId: null,
            quantity: 20 * amount,
            inUnitId: "g",
          })
    ),
}

function expectLaw() {
  for (const [name, account] of phone.ledger.accounts) {
    account.afterStep()
    account.hasLine = !!lineOf(name)
    const inGrams = (rows, quantityOf) =>
      sumOf(rows.map((row) => quantityOf(row) * GRAMS[row.unitId]))
    const onList = linesOf(name).filter(({ status }) =>
      ["open", "unavailable"].includes(status)
    )
    expect({
      open: inGrams(onList, toBuy),
      bought: inGrams(linesOf(name), (line) => line.boughtQty),
      reminded: inGrams(
        reminders().filter(({ productId }) => productId === idOf(name)),
        (one) => one.quantity
      ),
    }).toEqual({
      open: expect.closeTo(account.open),
      bought: expect.closeTo(account.bought),
      reminded: expect.closeTo(account.reminded),
    })
  }
}

async function setUpPhone() {
  const recipeIds = []
  for (const [n, items] of RECIPES.entries())
    recipeIds.push(
      (
        await seedRecipe(
          `Recipe ${n}`,
          1,
          items.map((one) => item(...one))
        )
      ).id
    )
  await ok(buildList())
  return { recipeIds, ledger: new Ledger(NAMES) }
}

test("no need is ever lost or doubled, over 100 random runs of two phones", async () => {
  Date.now = () => now++
  const step = fc.tuple(
    fc.constantFrom(
      ...Object.keys(STEPS),
      "plan",
      "type",
      "tick",
      "tick",
      "send"
    ),
    fc.nat(11),
    fc.integer({ min: 1, max: 8 })
  )
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 80, size: "max" }),
      async (steps) => {
        await newPhones()
        otherPhone = await setUpPhone()
        await swapPhones()
        phone = await setUpPhone()
        for (const [name, n, amount] of steps) {
          await STEPS[name](n, amount)
          await ok(buildList())
          for (const { id, dueAt, awaitsAnswer } of reminders())
            if (awaitsAnswer)
              await ok(remindAgain(id, Math.max(dueAt, now + DAY)))
          expectLaw()
        }
        const { lines } = getTrip()
        await restart()
        await ok(buildList())
        expect(getTrip().lines).toEqual(lines)
      }
    ),
    { numRuns: 100 }
  )
})
