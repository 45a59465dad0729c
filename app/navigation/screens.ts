import type { ScreenName } from "@/types/navigation"
import { ListScreen } from "../list/ListScreen"
import { later } from "./later"

export const TAB_SCREENS = {
  Plan: later("PlanScreen"),
  List: () => ListScreen,
  Cookbooks: later("CookbooksScreen"),
  Browser: later("BrowserScreen"),
  More: later("MoreScreen"),
}

export const STACK_SCREENS = {
  StockCheck: later("StockCheckScreen"),
  RecipeSearch: later("RecipeSearchScreen"),
  ProductPicker: later("ProductPickerScreen"),
  Cookbook: later("CookbookScreen"),
  Recipe: later("RecipeScreen"),
  RecipeEdit: later("RecipeEditScreen"),
  ImportReview: later("ImportReviewScreen"),
  CookbookImport: later("CookbookImportScreen"),
  Stores: later("StoresScreen"),
  Shelves: later("ShelvesScreen"),
  Products: later("ProductsScreen"),
  Categories: later("CategoriesScreen"),
  Units: later("UnitsScreen"),
  Synonyms: later("SynonymsScreen"),
  Sites: later("SitesScreen"),
  TextSettings: later("TextSettingsScreen"),
  Help: later("HelpScreen"),
} satisfies Record<Exclude<ScreenName, keyof typeof TAB_SCREENS>, unknown>
