/** A product with or without these is likely the same one. */
export const OPTIONAL_WORDS = `ripe, organic, free-range, cage-free, pure`

/** Pairs of names that are close in spelling or number, yet other goods. */
export const LOOKALIKES = `
  pepper/peppers, green/greens, bitter/bitters, pâte/pâté, pâtes/pâté,
  macaron/macaroon`
