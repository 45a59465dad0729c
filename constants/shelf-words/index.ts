import type { StarterCategoryId } from "@/constants/starter-categories"
import * as fresh from "./fresh"
import * as household from "./household"
import * as pantry from "./pantry"
import * as produce from "./produce"
import { DRINKS, SNACKS } from "./snacks-and-drinks"

/** The state in which a food is sold, which may move it to another shelf. */
export type SoldAs =
  "fresh" | "dried" | "ground" | "tinned" | "frozen" | "spoonful" | "counted"

export type WordGroup = {
  /**
   * Comma-separated, lower case, singular, no accents or hyphens. The last
   * known words of a name decide, so a phrase is needed only where its last
   * word would mislead: "peanut butter", but not "unsalted butter".
   */
  words: string
  shelf: StarterCategoryId
  when?: Partial<Record<SoldAs, StarterCategoryId>>
  /** vague: counts only if no other word is known. decisive: beats the rest. */
  rank?: "vague" | "decisive"
}

const on = (
  shelf: StarterCategoryId,
  words: string,
  when?: WordGroup["when"]
): WordGroup => ({ shelf, words, when })

const vague = (shelf: StarterCategoryId, words: string): WordGroup => ({
  shelf,
  words,
  rank: "vague",
})

const PERISHABLE = { tinned: "tins", frozen: "frozen" } as const
const SEASONING = { ...PERISHABLE, dried: "spices", ground: "spices" } as const

export const SHELF_WORDS: WordGroup[] = [
  on("produce", produce.FRUIT, { ...SEASONING, dried: "baking" }),
  on("produce", produce.VEGETABLES, SEASONING),
  on("produce", produce.MUSHROOMS, { ...SEASONING, dried: "grains" }),
  on("produce", produce.FRESH_HERBS, {
    ...SEASONING,
    tinned: "spices",
    spoonful: "spices",
  }),
  on("produce", "ginger, ginger root, gingerroot", {
    ...SEASONING,
    spoonful: "spices",
  }),
  on("produce", produce.OTHER_PRODUCE),
  on("bakery", fresh.BAKERY, { frozen: "frozen" }),
  on("dairy", fresh.DAIRY, { dried: "baking", ground: "baking" }),
  on("dairy", fresh.CHEESES),
  on("meat", fresh.MEAT, PERISHABLE),
  on("meat", fresh.FISH, PERISHABLE),
  on("frozen", fresh.FROZEN),
  on("frozen", "pea, petit pois, edamame, edamame bean", {
    tinned: "tins",
    fresh: "produce",
    dried: "grains",
  }),
  on("grains", pantry.GRAINS, PERISHABLE),
  on("tins", pantry.PULSES, {
    fresh: "produce",
    dried: "grains",
    frozen: "frozen",
  }),
  on("tins", pantry.TINNED_FISH, { fresh: "meat", frozen: "frozen" }),
  on("tins", pantry.TINS),
  on("sauces", pantry.SAUCES),
  on("sauces", "mustard", { dried: "spices", ground: "spices" }),
  on("spices", pantry.DRIED_HERBS, { fresh: "produce" }),
  on("spices", pantry.SPICES),
  on("spices", "pepper", { counted: "produce" }),
  on("spices", pantry.SALT_AND_PEPPER_ABROAD),
  on("baking", pantry.BAKING),
  on("snacks", SNACKS),
  on("drinks", DRINKS),
  on("household", household.CLEANING),
  on("household", household.HOME),
  on("household", household.TOILETRIES),
  on("household", household.PHARMACY),
  on("household", household.BABY_AND_PET),
  { shelf: "household", words: household.NEVER_FOOD, rank: "decisive" },
  vague(
    "produce",
    "blossom, floret, flower, green, leaf, peel, root, shoot, zest"
  ),
  vague("bakery", "rye, wholemeal"),
  vague("dairy", "dessert, spread, swiss"),
  vague("meat", fresh.CUTS),
  vague("grains", "elbow, grain, shell"),
  vague("spices", "clove, powder"),
  vague("baking", "glaze, meal, mix, starter"),
  vague("snacks", "lolly, sweet, treat, truffle"),
  vague("drinks", "alcohol, bitters, mixer, pop, rose, spirit"),
  vague("household", household.FORMS),
]

/** The last part of a one-word compound: "lingonberry", "monkfish". */
export const WORD_ENDINGS = [
  "berry",
  "bread",
  "burger",
  "cake",
  "fish",
  "fruit",
  "milk",
  "wurst",
]

/** Plurals that name another product than their singular, with a listed name for it. */
export const PLURAL_MEANINGS = new Map([
  ["peppers", "capsicum"],
  ["mints", "candy"],
  ["peppermints", "candy"],
])
