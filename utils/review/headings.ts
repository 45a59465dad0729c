// A saved ingredient names its section. In the form, a heading is an item of its own.
import { LIMITS } from "@/constants/limits"
import type { Heading, Review, ReviewRow } from "@/types/review"
import { tidyName } from "@/utils/text/names"
import { byPlace, without } from "./places"

/** A heading wherever the section changes. */
export const headingsOf = (rows: { place: number; section: string }[]) =>
  rows.flatMap(({ place, section }, at): Heading[] =>
    section === (rows[at - 1]?.section ?? "") ? [] : [{ place, title: section }]
  )

export const sectionAt = ({ headings }: Review, place: number) =>
  headings.findLast((heading) => heading.place <= place)?.title ?? ""

/** Adds a heading, or renames the one at that place. */
export function withHeading(review: Review, place: number, text: string) {
  const title = tidyName(text).replace(/ ?:$/, "").slice(0, LIMITS.nameLength)
  const headings = [...without(review.headings, { place }), { place, title }]
  return { ...review, headings: headings.sort(byPlace) }
}

/** Its rows join the section above. */
export const withoutHeading = (review: Review, heading: Heading): Review => ({
  ...review,
  headings: without(review.headings, heading),
})

/** For a heading that was taken for an ingredient. */
export const withRowAsHeading = (review: Review, row: ReviewRow) =>
  withHeading(
    { ...review, rows: without(review.rows, row) },
    row.place,
    row.source || row.name
  )
