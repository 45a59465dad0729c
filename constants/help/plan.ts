import type { HelpTopic } from "@/types/help"

export const TYPING_GOODS = {
  "Type a good":
    "Type an amount and a name, such as 2 l milk, and press Enter. The line under the field shows what was understood and its shelf. Commas separate several goods.",
  "Add typed good": "The + beside the field. Does the same as Enter.",
  Suggestions:
    "Products that you know or often buy appear under the field. Tap one to add it, with any amount that you typed.",
  "Done typing": "Folds the suggestions away.",
}

export const PLAN_HELP = {
  Plan: {
    title: "Plan",
    summary:
      "Collect this week's recipes and everyday goods, then build the shopping list from them.",
    controls: {
      ...TYPING_GOODS,
      "Add recipe":
        "Finds a recipe in your cookbooks, by name or by ingredient.",
      "Add good": "Picks from the products that you know.",
      "Fewer servings, More servings":
        "The − and + on a recipe. Its ingredients are scaled to match, from 1 to 50 servings.",
      "A recipe or a good":
        "Tap it for its options. Swipe it to the left to remove it.",
      "Change servings": "Type the number of servings.",
      "Change amount":
        "Sets a good's Quantity, Unit and Note. Leave the quantity blank for just some.",
      "Open recipe": "Shows its ingredients and instructions.",
      "Remove from plan":
        "Takes it off the plan. The recipe stays in its cookbook.",
      "Build list":
        "Adds everything up and opens Stock Check. Build again whenever the plan changes: stock, ticks and Unavailable are kept, and only the difference reopens.",
      "Repeat last plan":
        "Fills an empty plan with the recipes and goods of the last one.",
      "Try the sample cookbook":
        "Adds a few recipes to try the app with. Delete the cookbook when you like.",
    },
  },
  ProductPicker: {
    title: "Add a good",
    summary:
      "Pick a product for the plan. Those you buy most often come first.",
    controls: {
      "Search or name a product":
        "Narrows the products. You may type an amount too.",
      "A product": "Tap it to give its Quantity, Unit and Note.",
      "New product": "Makes the product that you typed, on the shelf shown.",
      "Add to plan": "Adds the good, and leaves you here for the next.",
    },
  },
} satisfies Record<string, HelpTopic>
