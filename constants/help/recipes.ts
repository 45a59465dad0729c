import type { HelpTopic } from "@/types/help"

const COOKBOOK_OPTIONS = {
  Options: "The three dots open Rename, Export and share, and Delete.",
  Rename: "Gives the cookbook another name. No two can share one.",
  "Export and share":
    "Makes a file of the cookbook, to send by mail, message or nearby transfer.",
  Delete:
    "Deletes the cookbook and its recipes. It asks first, and names what would come off your plan.",
}

export const RECIPES_HELP = {
  Cookbooks: {
    title: "Cookbooks",
    summary: "Your recipes, filed in as many cookbooks as you like.",
    controls: {
      "A cookbook": "Shows how many recipes it holds. Tap it to see them.",
      "New cookbook": "The + button asks for a name and opens the cookbook.",
      "Open a file":
        "Opens a cookbook, a recipe or a list that someone sent you.",
      ...COOKBOOK_OPTIONS,
    },
  },
  Cookbook: {
    title: "A cookbook",
    summary: "The recipes of one cookbook, by name.",
    controls: {
      "Search this cookbook":
        "Finds its recipes by name, and after those by ingredient.",
      "A recipe": "Tap it to read it, plan it or change it.",
      "New recipe": "The + button starts a recipe in this cookbook.",
      ...COOKBOOK_OPTIONS,
    },
  },
  Recipe: {
    title: "A recipe",
    summary: "Its ingredients, instructions and source.",
    controls: {
      "Fewer servings, More servings":
        "The − and + show the ingredients for that many. They change neither the recipe nor the plan.",
      "Add to plan":
        "Plans it for the servings shown. You can change those on the plan.",
      "Add again": "Plans it once more, to cook it twice.",
      "View plan": "Goes to the plan.",
      "Source address": "Opens the recipe's page in your web browser.",
      Edit: "Changes any part of the recipe, or moves it to another cookbook.",
      Share: "Sends it as text, or as a file for someone who has this app.",
      Delete:
        "Deletes the recipe. It asks first, and names what would come off your plan.",
    },
  },
  RecipeSearch: {
    title: "Finding recipes",
    summary: "Find recipes in any cookbook and put them on the plan.",
    controls: {
      "Search recipes": "Narrows the list as you type. Empty, it lists all.",
      Name: "Finds recipes whose name holds what you typed.",
      Ingredient:
        "Finds recipes that have all you typed, such as “eggs, spinach” or “flour and butter”. Synonyms and plurals count too.",
      "Did you mean": "Tap a product to finish a half-typed ingredient.",
      "A recipe":
        "Tick it to plan it at its own servings, and untick it to take it off. The line at the foot names all that are planned.",
      Done: "Goes back to the plan.",
      "New recipe": "Starts a recipe when none is found.",
    },
  },
} satisfies Record<string, HelpTopic>
