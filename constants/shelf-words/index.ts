import type { StarterCategoryId } from "@/constants/starter-categories"
import type { Shelving } from "@/types/goods"
import {
  DRIED_AS_FRUIT,
  DRIED_AS_MUSHROOM,
  PERISHABLE,
  PULSE,
  SEASONING,
} from "../goods/group"
import * as fresh from "./fresh"
import * as household from "./household"
import * as pantry from "./pantry"
import * as produce from "./produce"
import { DRINKS, SNACKS } from "./snacks-and-drinks"

export type WordGroup = Shelving & {
  /**
   * Comma-separated, lower case, singular, no accents or hyphens. The last
   * known words of a name decide, so a phrase is needed only where its last
   * word would mislead: "peanut butter", but not "unsalted butter".
   */
  words: string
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

/** Shelves for what the goods guide does not list. */
export const SHELF_WORDS: WordGroup[] = [
  on("produce", produce.FRUIT, DRIED_AS_FRUIT),
  on("produce", produce.VEGETABLES, SEASONING),
  { ...on("produce", produce.MUSHROOMS, DRIED_AS_MUSHROOM), idle: "mushroom" },
  on("produce", produce.FRESH_HERBS, { ...SEASONING, tinned: "spices" }),
  on("produce", produce.OTHER_PRODUCE),
  on("bakery", fresh.BAKERY, { frozen: "frozen" }),
  on("dairy", fresh.DAIRY, { dried: "baking", ground: "baking" }),
  { ...on("dairy", fresh.CHEESES), idle: "cheese" },
  on("meat", fresh.MEAT, PERISHABLE),
  { ...on("meat", fresh.FISH, PERISHABLE), idle: "fillet" },
  on("frozen", fresh.FROZEN),
  on("grains", pantry.GRAINS, PERISHABLE),
  on("tins", pantry.PULSES, PULSE),
  on("tins", pantry.TINNED_FISH, { fresh: "meat", frozen: "frozen" }),
  on("tins", pantry.TINS),
  on("sauces", pantry.SAUCES),
  on("spices", pantry.DRIED_HERBS, { fresh: "produce" }),
  on("spices", pantry.SPICES),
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
  vague("drinks", "alcohol, mixer, pop, rose, spirit"),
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
