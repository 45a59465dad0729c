import { STARTER_CATEGORIES } from "@/constants/starter-categories"
import { storeTable } from "@/database/tables"
import type { Store } from "@/types/store"
import { clashAmong } from "@/utils/catalog/name-rules"
import { nameField, validate } from "@/utils/validation/fields"
import { getCatalog } from "../catalog/catalog-state"
import { change, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import { saveSettings, settingsState, type Settings } from "../common/settings"
import { getTrip, type Trip } from "./trip-state"

/** The store chosen for this plan, else the preferred one. */
export function activeStoreOf({ plan, stores }: Trip, settings: Settings) {
  const chosen =
    settings.activePlanId === plan.id && stores.get(settings.activeStoreId)
  return chosen || [...stores.values()].find((store) => store.isPreferred)
}

export const getActiveStore = () =>
  activeStoreOf(getTrip(), settingsState.getState())

export const chooseStore = (activeStoreId: string) =>
  saveSettings({ activeStoreId, activePlanId: getTrip().plan.id })

const allStores = () => [...getTrip().stores.values()]

const storeWithId = (id: string) =>
  getTrip().stores.get(id) ?? refuse("That store no longer exists.")

const existing = (categoryIds: string[]) =>
  [...new Set(categoryIds)].filter((id) => getCatalog().categories.byId.has(id))

function checkedName(typed: string, ownId?: string) {
  const name = unwrap(validate(nameField, typed))
  const clash = clashAmong(allStores(), name, ownId)
  return clash ? refuse(clash) : name
}

/** The first store is the preferred one. */
export const createStore = (name: string) =>
  change(async (tx) => {
    const store: Store = {
      id: newId(),
      name: checkedName(name),
      isPreferred: allStores().length === 0,
      categoryOrder: existing(Object.keys(STARTER_CATEGORIES)),
    }
    await storeTable.save(tx, [store])
    return store
  })

export const renameStore = (id: string, name: string) =>
  change((tx) =>
    storeTable.save(tx, [{ ...storeWithId(id), name: checkedName(name, id) }])
  )

/** Repeated ids, and those of categories that are gone, are left out. */
export const setShelfOrder = (id: string, categoryIds: string[]) =>
  change((tx) =>
    storeTable.save(tx, [
      { ...storeWithId(id), categoryOrder: existing(categoryIds) },
    ])
  )

export const preferStore = (id: string) =>
  change((tx) => {
    const preferred = storeWithId(id)
    return storeTable.save(
      tx,
      allStores().map((store) => ({
        ...store,
        isPreferred: store === preferred,
      }))
    )
  })

/** Another store takes over as the preferred one. */
export const deleteStore = (id: string) =>
  change(async (tx) => {
    const heir = allStores().find((store) => store.id !== id)
    if (heir && storeWithId(id).isPreferred)
      await storeTable.save(tx, [{ ...heir, isPreferred: true }])
    await storeTable.remove(tx, [id])
  })
