import {
  editGood,
  removeFromPlan,
  restoreToPlan,
  setServings,
} from "@/api/trip/plan-service"
import { askText } from "@/components/sheets/ask-text"
import { showMenu } from "@/components/sheets/menu"
import { hideToast, report, reportWithUndo } from "@/hooks/useToast"
import type { PlanEntry, RecipeEntry } from "@/types/plan"
import type { Result } from "@/types/result"
import { servingsField } from "@/utils/validation/fields"
import { navigationRef } from "../navigation/navigation-ref"
import { askGoodAmount } from "./good-amount-sheet"

export const removeEntries = (entries: PlanEntry[], name: string) =>
  reportWithUndo(
    removeFromPlan(...entries.map(({ id }) => id)),
    `Removed ${name}`,
    () => restoreToPlan(...entries)
  )

/** For a tick. It withdraws the Undo of an earlier untick, which would double the entry. */
export function reportAdding(adding: Promise<Result<unknown>>) {
  hideToast()
  return report(adding)
}

export const openPlannedRecipe = ({ recipeId, servings }: RecipeEntry) =>
  navigationRef.navigate("Recipe", { recipeId, servings })

export const openEntrySheet = (entry: PlanEntry, name: string) =>
  showMenu(name, [
    entry.kind === "good" && {
      label: "Change amount",
      icon: "edit",
      run: () =>
        askGoodAmount(name, {
          initial: entry,
          save: (good) => editGood(entry.id, good),
        }),
    },
    entry.kind === "recipe" && {
      label: "Change servings",
      icon: "edit",
      run: () =>
        askText({
          title: name,
          input: { label: "Servings", keyboardType: "number-pad" },
          initial: String(entry.servings),
          rule: servingsField,
          save: (servings) => setServings(entry.id, servings),
        }),
    },
    entry.kind === "recipe" && {
      label: "Open recipe",
      icon: "menu-book",
      run: () => openPlannedRecipe(entry),
    },
    {
      label: "Remove from plan",
      icon: "delete-outline",
      isDanger: true,
      run: () => removeEntries([entry], name),
    },
  ])
