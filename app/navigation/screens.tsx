import type { ComponentType } from "react"
import { Spinner } from "@/components/Spinner"
import type { ScreenName } from "@/types/navigation"
import { useDeferred, type Deferred } from "../deferred/load"
import { ListScreen } from "../list/ListScreen"
import { StockCheckScreen } from "../list/StockCheckScreen"
import { PlanScreen } from "../plan/PlanScreen"

const deferred = (name: Extract<keyof Deferred, `${string}Screen`>) =>
  function DeferredScreen(props: object) {
    // The navigator supplies each screen's own props.
    const Loaded = useDeferred()?.[name] as ComponentType | undefined
    return Loaded ? <Loaded {...props} /> : <Spinner />
  }

export const TAB_SCREENS = {
  Plan: PlanScreen,
  List: ListScreen,
  Cookbooks: deferred("CookbooksScreen"),
  Browser: deferred("BrowserScreen"),
  More: deferred("MoreScreen"),
}

export const STACK_SCREENS = {
  StockCheck: StockCheckScreen,
  RecipeSearch: deferred("RecipeSearchScreen"),
  ProductPicker: deferred("ProductPickerScreen"),
  Cookbook: deferred("CookbookScreen"),
  Recipe: deferred("RecipeScreen"),
  RecipeEdit: deferred("RecipeEditScreen"),
  ImportReview: deferred("ImportReviewScreen"),
  CookbookImport: deferred("CookbookImportScreen"),
  Stores: deferred("StoresScreen"),
  Shelves: deferred("ShelvesScreen"),
  Products: deferred("ProductsScreen"),
  Categories: deferred("CategoriesScreen"),
  Units: deferred("UnitsScreen"),
  Synonyms: deferred("SynonymsScreen"),
  Sites: deferred("SitesScreen"),
  TextSettings: deferred("TextSettingsScreen"),
  Help: deferred("HelpScreen"),
} satisfies Record<Exclude<ScreenName, keyof typeof TAB_SCREENS>, unknown>
