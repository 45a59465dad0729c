import { saveRecipe } from "@/api/recipes/recipe-service"
import { planRecipe } from "@/api/trip/plan-service"
import { dumpDatabase, install, ok } from "@/testing/install"
import { goTo, namesOf, openApp, see, tap } from "@/testing/screens"
import { item } from "@/testing/seed"

const grams = (unitId, quantity) => ({ unitId, quantity, inUnitId: "g" })

let pie

beforeEach(async () => {
  await install()
  pie = await ok(
    saveRecipe({
      name: "Pie",
      servings: 4,
      cookbook: { kind: "new", name: "Family" },
      instructionsHtml: "<p>Rub in 2 cups of flour.</p>",
      ingredients: [
        {
          ...item(2, "cup", "flour"),
          size: grams("cup", 120),
          section: "crust",
        },
        { ...item(0.25, "cup", "water"), section: "crust" },
        {
          ...item(4, "can", "beans"),
          size: grams("can", 400),
          section: "Filling",
        },
        item(null, null, "salt"),
      ],
    })
  )
})

test("a recipe shows its sections and sizes, and its stepper scales the view alone", async () => {
  await openApp()
  await goTo("Recipe", { recipeId: pie.id })
  expect(namesOf("heading").slice(2)).toEqual([
    "Ingredients",
    "Crust",
    "Filling",
    "Also",
    "Instructions",
  ])
  for (const text of ["2 cups", "240 g", "¼ cup", "4 cans", "400 g each"])
    await see(text)

  const before = await dumpDatabase()
  await tap("Fewer servings of Pie")
  for (const text of ["1½ cups", "180 g", "3 tbsp", "3 cans", "400 g each"])
    await see(text)
  await see("Any amounts below are for 4 servings.")
  expect(await dumpDatabase()).toEqual(before)

  await tap("Add to plan")
  await see("On the plan for 3 servings")
})

test("a recipe opened from the Plan shows the planned amounts", async () => {
  await ok(planRecipe(pie.id, 6))
  await openApp()
  await tap("Pie, 6 servings")
  await tap("Open recipe")
  await see("3 cups")
  await tap("More servings of Pie")
  await see("For 7 servings")
  expect(await see("On the plan for 6 servings")).toBeTruthy()
})
