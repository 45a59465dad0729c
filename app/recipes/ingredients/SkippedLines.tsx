import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { pickOne } from "@/components/sheets/pick"
import { report } from "@/hooks/useToast"
import type { Review } from "@/types/review"
import { withLineRestored } from "@/utils/review/read-rows"
import { countOf, tidyName } from "@/utils/text/names"
import type { IngredientEditor } from "./useIngredientEditor"

const shortened = (text: string) => tidyName(text).replace(/(.{90}).+/u, "$1…")

type Props = { review: Review; editor: IngredientEditor }

/** One row for all that was not read as an ingredient, since a whole page has hundreds of lines. */
export function SkippedLines({ review: { rows, skipped }, editor }: Props) {
  if (skipped.length === 0) return null
  const from = rows[0]?.place ?? 0
  const to = rows.at(-1)?.place ?? 0
  const distance = (place: number) => Math.max(from - place, place - to, 0)
  // A lost ingredient is most likely among the others, or near them.
  const amongRows = skipped.filter(({ place }) => distance(place) === 0)

  async function restoreOne() {
    const id = await pickOne("Restore a line as an ingredient", {
      options: [...skipped]
        .sort((a, b) => distance(a.place) - distance(b.place))
        .map(({ place, source }) => ({
          id: String(place),
          name: shortened(source),
        })),
    })
    const line = skipped.find(({ place }) => String(place) === id)
    if (!line) return
    await report(
      editor.tryUpdate(
        (review, catalog) => withLineRestored(review, line, catalog),
        "Restored as an ingredient"
      )
    )
  }

  return (
    <Row
      title={`${countOf(skipped.length, "line")} skipped`}
      subtitle={shortened(amongRows.map(({ source }) => source).join(" · "))}
      tone="muted"
      trailing={<Icon name="chevron-right" />}
      onPress={restoreOne}
    />
  )
}
