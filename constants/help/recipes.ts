import type { HelpTopic } from "@/types/help"

export const RECIPES_HELP = {
  Cookbooks: { title: "Cookbooks", summary: "", controls: {} },
  Cookbook: { title: "Cookbook", summary: "", controls: {} },
  Recipe: { title: "Recipe", summary: "", controls: {} },
  RecipeEdit: { title: "RecipeEdit", summary: "", controls: {} },
  RecipeSearch: { title: "RecipeSearch", summary: "", controls: {} },
  ImportReview: { title: "ImportReview", summary: "", controls: {} },
} satisfies Record<string, HelpTopic>
