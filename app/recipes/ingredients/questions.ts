// What a row that needs a look asks, and the answers that take one tap.
import { pickCategory } from "@/components/sheets/pick"
import type { Product, ProductChoice } from "@/types/catalog"
import type { Doubt, ReviewRow } from "@/types/review"
import {
  withAmount,
  withAnswer,
  withoutMatch,
} from "@/utils/review/answer-rows"
import { readingsOf } from "@/utils/review/readings"
import {
  nameClashOf,
  nameOfChoice,
  synonymOf,
} from "@/utils/review/row-products"
import { withoutUnit, withUnitKept } from "@/utils/review/unit-answers"
import { isMatched, shelfOf } from "./row-wording"
import { editRow } from "./RowSheet"
import { askHowMuch } from "./unit-sheets"
import type { IngredientEditor } from "./useIngredientEditor"

/** `isPreselected` marks what Save does if the question is left alone. */
type Answer = { label: string; isPreselected?: boolean; run: () => unknown }

type Question = { text: string; answers: Answer[] }

function numberQuestion(row: ReviewRow, editor: IngredientEditor): Question {
  const { text, readings } = readingsOf(row, editor.catalog().units)
  return {
    text,
    answers: readings.map(({ label, amount }, at) => ({
      label,
      isPreselected: at === 0,
      run: () => editor.update((review) => withAmount(review, row, amount)),
    })),
  }
}

function unitQuestion(row: ReviewRow, editor: IngredientEditor) {
  const catalog = editor.catalog()
  const unit = catalog.units.byId.get(row.unitId ?? "")
  if (!unit) return undefined
  return {
    text: `The app doesn't know the unit “${unit.name}”.`,
    answers: [
      {
        label: "Add it",
        isPreselected: true,
        run: () => editor.update((review) => withUnitKept(review, unit)),
      },
      { label: "Convert it", run: () => askHowMuch(unit, editor) },
      {
        label: "Not a unit",
        run: () =>
          editor.update(
            (review) => withoutUnit(review, unit, catalog),
            `“${unit.name}” is part of the name`
          ),
      },
    ],
  }
}

export function questionFor(
  doubt: Doubt,
  row: ReviewRow,
  editor: IngredientEditor
): Question | undefined {
  const catalog = editor.catalog()
  const { text, name, categoryId, suggestions } = row.match
  const answer = (label: string, product: ProductChoice) => ({
    label,
    isPreselected: product === row.product,
    run: () => editor.update((review) => withAnswer(review, row, product)),
  })
  const known = (product: Product) =>
    answer(`Use ${product.name}`, { kind: "known", productId: product.id })

  switch (doubt) {
    case "number":
      return numberQuestion(row, editor)
    case "unit":
      return unitQuestion(row, editor)
    case "takenName":
      return {
        text: `${nameClashOf(row.product, catalog)} The product needs another name.`,
        answers: [{ label: "Rename", run: () => editRow(row, editor) }],
      }
    case "spelling":
      return {
        text: `Is “${text}” a product that you have?`,
        answers: [
          answer(`Use ${nameOfChoice(row.product, catalog)}`, row.product),
          ...suggestions.map(known),
          answer("No, it is new", { kind: "new", name, categoryId }),
        ],
      }
    case "similar":
      return {
        text: "A new product, or one that you have?",
        answers: [
          answer(`New in ${shelfOf(row.product, catalog)}`, row.product),
          ...suggestions.map(known),
        ],
      }
  }
}

/** The way back from what the app decided without asking. `name` is for a screen reader. */
export function quietChangeFor(row: ReviewRow, editor: IngredientEditor) {
  const catalog = editor.catalog()
  const { product, match } = row
  if (isMatched(row, catalog)) {
    return {
      label: "Unmatch",
      name: `Unmatch “${match.text}”`,
      run: () =>
        editor.update(
          (review) => withoutMatch(review, row, catalog),
          synonymOf(row, catalog)
            ? `Saving will delete the synonym “${match.text}”`
            : `“${match.text}” will be a product of its own`
        ),
    }
  }
  if (product.kind === "known" || product.categoryId) return undefined
  const name = `Shelf for ${product.name}`
  return {
    label: "Shelf",
    name,
    run: async () => {
      const categoryId = await pickCategory(catalog, name)
      if (!categoryId) return
      editor.update((review) =>
        withAnswer(review, row, { ...product, categoryId })
      )
    },
  }
}
