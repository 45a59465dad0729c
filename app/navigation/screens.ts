import { lazy, type ComponentType } from "react"
import type { ScreenName } from "@/types/navigation"
import { ListScreen } from "../list/ListScreen"
import { StockCheckScreen } from "../list/StockCheckScreen"
import { PlanScreen } from "../plan/PlanScreen"

// The navigator supplies each screen's own props.
const onDemand = (load: () => Promise<ComponentType<never>>) =>
  lazy(async () => ({ default: (await load()) as ComponentType }))

/** The core screens are ready at launch; the rest load when first opened. */
export const TAB_SCREENS = {
  Plan: PlanScreen,
  List: ListScreen,
  Cookbooks: onDemand(
    async () => (await import("../recipes/CookbooksScreen")).CookbooksScreen
  ),
  Browser: onDemand(
    async () => (await import("../browser/BrowserScreen")).BrowserScreen
  ),
  More: onDemand(async () => (await import("../more/MoreScreen")).MoreScreen),
}

export const STACK_SCREENS = {
  StockCheck: StockCheckScreen,
  RecipeSearch: onDemand(
    async () =>
      (await import("../recipes/RecipeSearchScreen")).RecipeSearchScreen
  ),
  ProductPicker: onDemand(
    async () =>
      (await import("../plan/ProductPickerScreen")).ProductPickerScreen
  ),
  Cookbook: onDemand(
    async () => (await import("../recipes/CookbookScreen")).CookbookScreen
  ),
  Recipe: onDemand(
    async () => (await import("../recipes/RecipeScreen")).RecipeScreen
  ),
  RecipeEdit: onDemand(
    async () => (await import("../recipes/RecipeEditScreen")).RecipeEditScreen
  ),
  ImportReview: onDemand(
    async () =>
      (await import("../import/ImportReviewScreen")).ImportReviewScreen
  ),
  CookbookImport: onDemand(
    async () =>
      (await import("../exchange/CookbookImportScreen")).CookbookImportScreen
  ),
  Stores: onDemand(
    async () => (await import("../stores/StoresScreen")).StoresScreen
  ),
  Shelves: onDemand(
    async () => (await import("../stores/ShelvesScreen")).ShelvesScreen
  ),
  Products: onDemand(
    async () => (await import("../catalog/ProductsScreen")).ProductsScreen
  ),
  Categories: onDemand(
    async () => (await import("../catalog/CategoriesScreen")).CategoriesScreen
  ),
  Units: onDemand(
    async () => (await import("../catalog/UnitsScreen")).UnitsScreen
  ),
  Synonyms: onDemand(
    async () => (await import("../catalog/SynonymsScreen")).SynonymsScreen
  ),
  Sites: onDemand(
    async () => (await import("../browser/SitesScreen")).SitesScreen
  ),
  TextSettings: onDemand(
    async () =>
      (await import("../settings/TextSettingsScreen")).TextSettingsScreen
  ),
  Help: onDemand(async () => (await import("../help/HelpScreen")).HelpScreen),
} satisfies Record<Exclude<ScreenName, keyof typeof TAB_SCREENS>, unknown>
