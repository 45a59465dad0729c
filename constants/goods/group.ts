import type { Good } from "@/types/goods"

export const PERISHABLE = { tinned: "tins", frozen: "frozen" } as const

export const SEASONING = {
  ...PERISHABLE,
  dried: "spices",
  ground: "spices",
} as const

export const DRIED_AS_FRUIT = { ...SEASONING, dried: "baking" } as const
export const DRIED_AS_MUSHROOM = { ...SEASONING, dried: "grains" } as const

export const PULSE = {
  fresh: "produce",
  dried: "grains",
  ...PERISHABLE,
} as const

const both = (a?: string, b?: string) => (a && b ? `${a}, ${b}` : (a ?? b))

/** Goods with fields in common. An entry's words and weights add to the shared ones. */
export const group = (
  shared: Omit<Good, "names">,
  entries: (Pick<Good, "names"> & Partial<Good>)[]
) =>
  entries.map((entry): Good => ({
    ...shared,
    ...entry,
    varieties: both(shared.varieties, entry.varieties),
    idle: both(shared.idle, entry.idle),
    grams: { ...shared.grams, ...entry.grams },
  }))
