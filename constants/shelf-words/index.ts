import type { StarterCategoryId } from "@/constants/starter-categories"

export const SHELF_WORDS: [StarterCategoryId, string][] = [
  [
    "produce",
    "apple, banana, lemon, lime, onion, garlic, garlic clove, carrot, potato, tomato, basil, parsley, ginger, red pepper",
  ],
  ["bakery", "bread, roll, tortilla"],
  ["dairy", "milk, butter, egg, cheese, cream, yogurt"],
  ["meat", "chicken, beef, pork, bacon, salmon"],
  ["frozen", "ice cream, frozen pea"],
  ["grains", "pasta, spaghetti, rice, noodle"],
  ["tins", "stock, coconut milk, peanut butter, tuna"],
  ["sauces", "oil, vinegar, sauce"],
  ["spices", "salt, pepper, cumin, ground ginger"],
  ["baking", "flour, sugar, baking powder"],
  ["snacks", "crisp, biscuit"],
  ["drinks", "coffee, tea, wine, beer, water"],
  ["household", "soap, toilet paper"],
]
