import type { HelpTopic } from "@/types/help"

const GOOD_FIELD = {
  "Type a good":
    "Type an amount and a name, such as 2 l milk, and press Enter. The line under the field shows what was understood and its shelf. Commas separate several goods.",
  "Add typed good": "The + beside the field. Does the same as Enter.",
}

export const TYPING_GOODS = {
  ...GOOD_FIELD,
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
      "Add recipe":
        "Finds recipes in your cookbooks, by name or by ingredient.",
      "Add good":
        "Lets you type goods, tick your usuals or pick from your products.",
      "Fewer servings, More servings":
        "The − and + on a recipe. Its ingredients are scaled to match, from 1 to 50 servings.",
      "A recipe or a good":
        "Tap it for its options. Swipe it to the left to remove it.",
      "Change servings": "Type the number of servings.",
      "Change amount":
        "Sets a good's Quantity, Unit and Note. Leave the quantity blank for just some.",
      "Open recipe":
        "Shows its instructions, and its ingredients for the planned servings.",
      "Remove from plan":
        "Takes it off the plan. The recipe stays in its cookbook.",
      "Build list":
        "Adds everything up and opens Stock Check. Build again whenever the plan changes: stock, ticks and Unavailable are kept, and only the difference reopens.",
      "Repeat last plan":
        "Offers the recipes and goods of your last plan, all ticked. Untick any, or use Select none and Select all, then tap Add to plan. It leaves out what is planned already, and goods that were only carried over or sent to you.",
      "Still to cook":
        "The meals that your last trip shopped for. Tap one to cook from it, with the amounts that you planned. They add nothing to the next list, and go when you finish it.",
      "Dismiss, Dismiss all":
        "The × takes a meal out of Still to cook. The recipe stays in its cookbook.",
      "Try the sample cookbook":
        "Adds a few recipes to try the app with. Delete the cookbook when you like.",
    },
  },
  ProductPicker: {
    title: "Adding goods",
    summary:
      "Type goods, tick your usuals or pick products. Each goes on the plan at once.",
    controls: {
      ...GOOD_FIELD,
      Usuals:
        "The goods that you plan week after week, with their last amounts and notes. Tick one to plan it, and untick it to take it off.",
      "Recent extras":
        "Goods that you planned only once. Tick one and it becomes a usual; otherwise it goes after two weeks.",
      "Add all":
        "Plans every good under that heading that is not on the plan yet.",
      "Latest on the plan":
        "The other goods that you added. Tap one to change or remove it.",
      "A product":
        "Tap it to give its Quantity, Unit and Note. Its + adds it straight away, with any amount and note that you typed. Those you buy most often come first.",
      "New product": "Makes the product that you typed, on the shelf shown.",
      "Add to plan": "Adds the good, and leaves you here for the next.",
      "Done, Add and close":
        "Goes back to the plan, after adding anything that is still in the field.",
    },
  },
} satisfies Record<string, HelpTopic>
