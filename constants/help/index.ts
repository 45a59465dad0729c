import type { HelpTopic } from "@/types/help"
import type { ScreenName } from "@/types/navigation"
import { BROWSER_HELP } from "./browser"
import { CATALOG_HELP } from "./catalog"
import { EXCHANGE_HELP } from "./exchange"
import { INSTRUCTIONS_HELP } from "./instructions"
import { PLAN_HELP } from "./plan"
import { RECIPE_FORM_HELP } from "./recipe-form"
import { RECIPES_HELP } from "./recipes"
import { REMINDERS_HELP } from "./reminders"
import { SHOPPING_HELP } from "./shopping"

/** Every screen must have a topic; there may be others too. */
export const HELP: Record<ScreenName, HelpTopic> = {
  ...PLAN_HELP,
  ...SHOPPING_HELP,
  ...RECIPES_HELP,
  ...RECIPE_FORM_HELP,
  ...BROWSER_HELP,
  ...CATALOG_HELP,
  ...INSTRUCTIONS_HELP,
  ...EXCHANGE_HELP,
  ...REMINDERS_HELP,
}
