// What a row that needs a look asks, and the answers that take one tap.
import { pickCategory } from "@/components/sheets/pick"
import type { Product, ProductChoice } from "@/types/catalog"
import type { CheckedRow, Doubt } from "@/types/review"
import { unitLabel } from "@/utils/amounts/format"
import {
  withAmount,
  withoutUnitDoubt,
  withProduct,
} from "@/utils/review/answer-rows"
import { nameClashOf, nameOfChoice } from "@/utils/review/check-rows"
import { suggestCategory } from "@/utils/shelf-guide/suggest-category"
import { shelfOf } from "./row-wording"
import { editRow } from "./RowSheet"
import { askAboutUnit } from "./UnitWordSheet"
import type { IngredientEditor } from "./useIngredientEditor"

/** `isPreselected` marks what Save does if the question is left alone. */
type Answer = { label: string; isPreselected?: boolean; run: () => unknown }

type Question = { text: string; answers: Answer[] }

export function questionFor(
  doubt: Doubt,
  checked: CheckedRow,
  editor: IngredientEditor
): Question {
  const { row } = checked
  const catalog = editor.catalog()
  const shelf = shelfOf(row.product, catalog)

  const choose = (product: ProductChoice) =>
    editor.update((review) =>
      withProduct(review, row, { product, isRemembered: row.isRemembered })
    )
  const keep = (label: string) => ({
    label,
    isPreselected: true,
    run: () => choose(row.product),
  })
  const create = (categoryId: string | null) =>
    choose({ kind: "new", name: row.name, categoryId })
  const known = ({ id, name }: Product) => ({
    label: `Use ${name}`,
    run: () => choose({ kind: "known", productId: id }),
  })
  const reading = (quantity: number | null) => ({
    // Unrounded, since 1.250 and 1.25 must be told from 1250 at a glance.
    label:
      `${quantity} ${unitLabel({ ...row, quantity }, catalog.units)}`.trim(),
    isPreselected: quantity === row.quantity,
    run: () =>
      editor.update((review) => withAmount(review, row, { ...row, quantity })),
  })
  const pickShelf = {
    label: "Choose a shelf",
    async run() {
      const categoryId = await pickCategory(catalog, `Shelf for ${row.name}`)
      if (categoryId) create(categoryId)
    },
  }
  const hasNoShelf = row.product.kind === "new" && !row.product.categoryId

  switch (doubt) {
    case "number":
      return {
        text: "This number can be read in two ways.",
        answers: [row.quantity, row.otherQuantity].map(reading),
      }
    case "unit":
      return {
        text: `Is “${row.possibleUnit}” a unit?`,
        answers: [
          {
            label: "Not a unit",
            isPreselected: true,
            run: () => editor.update((review) => withoutUnitDoubt(review, row)),
          },
          { label: "It is a unit", run: () => askAboutUnit(row, editor) },
        ],
      }
    case "takenName":
      return {
        text: `${nameClashOf(row.product, catalog)} The product needs another name.`,
        answers: [{ label: "Rename", run: () => editRow(checked, editor) }],
      }
    case "spelling":
      return {
        text: `Is “${row.name}” a product that you have?`,
        answers: [
          keep(`Use ${nameOfChoice(row.product, catalog)}`),
          ...row.suggestions.map(known),
          {
            label: "No, it is new",
            run: () => create(suggestCategory(row.name, catalog, row)),
          },
        ],
      }
    case "similar":
      return {
        text: hasNoShelf
          ? "A new product with no known shelf, or one that you have?"
          : "A new product, or one that you have?",
        answers: [
          keep(`New in ${shelf}`),
          ...(hasNoShelf ? [pickShelf] : []),
          ...row.suggestions.map(known),
        ],
      }
    case "shelf":
      return {
        text: "A new product. The app has no idea of its shelf.",
        answers: [keep(`Put in ${shelf}`), pickShelf],
      }
  }
}
