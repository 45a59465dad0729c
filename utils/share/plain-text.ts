import type { Catalog } from "@/types/catalog"
import type { FileRecipe } from "@/types/exchange"
import { formatItem } from "@/utils/amounts/format"
import { productName } from "@/utils/catalog/lookup"
import { htmlToText } from "@/utils/instructions/text"
import { LIST_TITLE, type ListSection } from "./list-sections"

const paragraphs = (texts: string[]) => texts.filter(Boolean).join("\n\n")

const under = (heading: string, lines: string[]) =>
  lines.some(Boolean) ? [heading, ...lines.filter(Boolean)].join("\n") : ""

const bullet = (text: string, note: string) =>
  note ? `- ${text} (${note})` : `- ${text}`

export const listText = (sections: ListSection[]) =>
  paragraphs([
    LIST_TITLE,
    ...sections.map(({ heading, rows }) =>
      under(
        heading,
        rows.map(({ name, amount, details }) =>
          bullet(amount ? `${name}: ${amount}` : name, details)
        )
      )
    ),
  ])

export const recipeText = (recipe: FileRecipe, catalog: Catalog) =>
  paragraphs([
    `${recipe.name}\nServes ${recipe.servings}`,
    under(
      "Ingredients",
      recipe.ingredients.map((item) =>
        bullet(
          formatItem(item, productName(catalog, item.productId), catalog.units),
          item.note
        )
      )
    ),
    under("Instructions", [htmlToText(recipe.instructionsHtml)]),
    under("Source", [recipe.sourceText, recipe.sourceUrl ?? ""]),
  ])
