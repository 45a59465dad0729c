/** By id, in the order a new store starts with. The ids outlive renaming. */
export const STARTER_CATEGORIES = {
  produce: "Produce",
  bakery: "Bakery",
  dairy: "Dairy",
  meat: "Meat & Fish",
  frozen: "Frozen",
  grains: "Pasta & Grains",
  tins: "Tins & Jars",
  sauces: "Oils & Sauces",
  spices: "Spices",
  baking: "Baking",
  snacks: "Snacks",
  drinks: "Drinks",
  household: "Household",
  other: "Other",
} as const

export type StarterCategoryId = keyof typeof STARTER_CATEGORIES
