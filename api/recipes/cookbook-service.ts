import { SAMPLE_COOKBOOK } from "@/constants/sample-cookbook"
import type { Transaction } from "@/database/connection"
import {
  findCookbooks,
  findPlannedRecipes,
  findRecipeSummaries,
  type RecipeScope,
} from "@/database/recipe-repository"
import { cookbookTable, planEntryTable } from "@/database/tables"
import type { Cookbook } from "@/types/recipe"
import type { CookbookChoice } from "@/types/recipe-draft"
import { clashAmong } from "@/utils/catalog/name-rules"
import { byName } from "@/utils/text/names"
import { nameField, validate } from "@/utils/validation/fields"
import { change, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { getTrip } from "../trip/trip-state"
import { removeUnusedImages } from "./image-service"

const GONE = "That cookbook no longer exists."
const FIRST_COOKBOOK = "My recipes"

async function freeCookbookName(
  tx: Transaction,
  typed: string,
  ownId?: string
) {
  const name = unwrap(validate(nameField, typed, "cookbook"))
  const clash = clashAmong(await cookbookTable.select(tx), name, ownId)
  return clash ? refuse(clash, "cookbook") : name
}

export async function insertCookbook(
  tx: Transaction,
  name: string,
  originId: string | null = null
) {
  const now = Date.now()
  const cookbook: Cookbook = {
    id: newId(),
    name: await freeCookbookName(tx, name),
    originId,
    createdAt: now,
    updatedAt: now,
  }
  await cookbookTable.save(tx, [cookbook])
  return cookbook
}

/** Makes the cookbook if it is new, and marks it as the one used last. */
export async function saveCookbookChoice(
  tx: Transaction,
  choice: CookbookChoice
) {
  if (choice.kind === "new") return (await insertCookbook(tx, choice.name)).id
  const cookbook =
    (await cookbookTable.get(tx, choice.cookbookId)) ?? refuse(GONE, "cookbook")
  await cookbookTable.save(tx, [{ ...cookbook, updatedAt: Date.now() }])
  return cookbook.id
}

export const createCookbook = (name: string) =>
  change((tx) => insertCookbook(tx, name))

export const renameCookbook = (id: string, typed: string) =>
  change(async (tx) => {
    const cookbook = (await cookbookTable.get(tx, id)) ?? refuse(GONE)
    const name = await freeCookbookName(tx, typed, id)
    await cookbookTable.save(tx, [{ ...cookbook, name }])
  })

/** The entries of the plan in progress that deleting these recipes would remove. */
export const loadPlannedRecipes = (scope: RecipeScope) =>
  query((db) => findPlannedRecipes(db, getTrip().plan.id, scope))

/** The cascade would do it too, but the screens would not hear of it. */
export async function unplanRecipes(tx: Transaction, scope: RecipeScope) {
  const planned = await findPlannedRecipes(tx, getTrip().plan.id, scope)
  await planEntryTable.remove(
    tx,
    planned.map(({ id }) => id)
  )
}

export const deleteCookbook = (cookbookId: string) =>
  change(async (tx) => {
    await unplanRecipes(tx, { cookbookId })
    await cookbookTable.remove(tx, [cookbookId])
  }).finally(removeUnusedImages)

export const loadCookbooks = () =>
  query(async (db) => (await findCookbooks(db)).sort(byName))

/** Null once it is deleted. */
export const loadCookbook = (id: string) =>
  query(async (db) => {
    const cookbook = await cookbookTable.get(db, id)
    if (!cookbook) return null
    const recipes = (await findRecipeSummaries(db, id)).sort(byName)
    return { ...cookbook, recipes }
  })

/** Where a new recipe goes unless the user says otherwise: the cookbook used last. */
export function usualCookbook(cookbooks: readonly Cookbook[]): CookbookChoice {
  const isUntouchedSample = ({
    name,
    originId,
    createdAt,
    updatedAt,
  }: Cookbook) =>
    originId === SAMPLE_COOKBOOK.originId &&
    name === SAMPLE_COOKBOOK.name &&
    createdAt === updatedAt
  const [last] = cookbooks
    .filter((cookbook) => !isUntouchedSample(cookbook))
    .sort((a, b) => b.updatedAt - a.updatedAt)
  return last
    ? { kind: "known", cookbookId: last.id }
    : { kind: "new", name: FIRST_COOKBOOK }
}
