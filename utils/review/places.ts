// Rows, headings and skipped lines share one order. Fractions make room between two.
import type { Review } from "@/types/review"

type Placed = { place: number }

export const byPlace = (a: Placed, b: Placed) => a.place - b.place

export const without = <T extends Placed>(items: T[], { place }: Placed) =>
  items.filter((item) => item.place !== place)

const placesIn = ({ rows, headings, skipped }: Review) =>
  [...rows, ...headings, ...skipped].map(({ place }) => place)

export const placeAtEnd = (review: Review) =>
  Math.floor(Math.max(-1, ...placesIn(review))) + 1

/** The free stretch that ends at a place. */
export const roomBefore = (review: Review, place: number) =>
  place - Math.max(place - 1, ...placesIn(review).filter((one) => one < place))
