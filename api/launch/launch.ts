import { read, transact } from "@/database/connection"
import { migrate } from "@/database/migrate"
import { findPlanInProgress } from "@/database/plan-repository"
import type { Result } from "@/types/result"
import { loadCatalog } from "../catalog/catalog-state"
import { attempt, refuse } from "../common/actions"
import { loadSettings } from "../common/settings"
import { claimDatabase } from "../device/single-instance"
import { removeStrayImages } from "../recipes/image-service"
import { startPlan } from "../trip/plan-entries"
import { loadTrip } from "../trip/trip-state"
import { saveStarterData } from "./starter-data"

const WONT_OPEN =
  "Your data couldn't be opened. Nothing was changed or deleted. Check that the phone has free space, then try again."
const NEWER =
  "Your data was saved by a newer version of this app. Update the app to open it. Nothing was changed."
const SECOND_TAB =
  "The app is already open in another tab. Close that tab, then try again."

let launching: Promise<Result> | undefined

async function openEverything() {
  if (!(await claimDatabase())) refuse(SECOND_TAB)
  const [schema] = await Promise.all([migrate(saveStarterData), loadSettings()])
  if (schema === "newer") refuse(NEWER)
  const plan = (await read(findPlanInProgress)) ?? (await transact(startPlan))
  await read((db) => Promise.all([loadCatalog(db), loadTrip(db, plan)]))
  void removeStrayImages()
}

/** Opens the database and reads everything afresh. */
export const relaunch = () => (launching = attempt(WONT_OPEN, openEverything))

/** Opens the database once, for whichever of the app and the widget asks first. */
export const launch = () => launching ?? relaunch()
