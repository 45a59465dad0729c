// A file is deleted only if no saved recipe refers to it. Clearing up also
// spares files that an open editor holds, and files stored since launch that
// no recipe has been saved with yet. Those that never are go after a restart.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { onCommit } from "@/database/connection"
import { findImagesInUse, imagesOf } from "@/database/image-repository"
import { recipeTable } from "@/database/tables"
import { isImageName } from "@/utils/instructions/image-name"
import { attempt, NOT_SAVED, query, refuse, unwrap } from "../common/actions"
import { newId } from "../common/ids"
import {
  deleteImageFile,
  imageFileUri,
  listImageFiles,
  readImageFile,
  writeImageFile,
} from "../device/image-files"
import {
  choosePhoto,
  mayUseCamera,
  shrinkPhoto,
  type PhotoOrigin,
} from "../device/photos"

const UNREADABLE = "Couldn't read that photo. Try another one."
export const CAMERA_OFF =
  "The app isn't allowed to use the camera. Allow it in Settings, or choose a photo instead."

// Stored while a file may belong to no recipe, so that other launches need not look.
const MAY_HAVE_STRAYS = "mayHaveStrayImages"

const unsaved = new Set<string>()
const holds = new Set<readonly string[]>()

onCommit((changes) => {
  for (const recipe of recipeTable.changesIn(changes)?.saved ?? [])
    for (const name of imagesOf(recipe)) unsaved.delete(name)
})

/** Stores a JPEG under a new name. */
export const storeImage = (base64: string) =>
  attempt(NOT_SAVED, async () => {
    if (!base64 || /[^A-Za-z0-9+/=]/.test(base64)) refuse(UNREADABLE)
    const name = `${newId()}.jpg`
    if (unsaved.size === 0) await AsyncStorage.setItem(MAY_HAVE_STRAYS, "yes")
    unsaved.add(name)
    await writeImageFile(name, base64)
    return name
  })

/** Lets the user choose or take a photo. Gives its name, or undefined if they cancel. */
export const pickImage = (origin: PhotoOrigin) =>
  attempt(UNREADABLE, async () => {
    if (origin === "camera" && !(await mayUseCamera())) refuse(CAMERA_OFF)
    const uri = await choosePhoto(origin)
    return uri && unwrap(await storeImage(await shrinkPhoto(uri)))
  })

/** Base64, or undefined if there is no such image. Throws if the file can't be read. */
export const readImage = async (name: string) =>
  isImageName(name) ? readImageFile(name) : undefined

/** An address for `Image`, or undefined if there is no such image. */
export const imageUri = async (name: string) =>
  isImageName(name) ? imageFileUri(name) : undefined

// Runs in the database's queue, so no save comes between the check and the deletion.
const deleteUnreferenced = (candidates: () => Promise<readonly string[]>) =>
  query(async (db) => {
    const inUse = await findImagesInUse(db)
    for (const name of await candidates()) {
      const isHeld = [...holds].some((names) => names.includes(name))
      if (isImageName(name) && !inUse.has(name) && !isHeld) {
        await deleteImageFile(name)
        unsaved.delete(name)
      }
    }
  })

/** For files that the caller stored and no longer needs. Call it outside transactions. */
export const deleteImages = (names: readonly string[]) =>
  deleteUnreferenced(async () => names)

/** Call it after recipes were changed or deleted, outside the transaction. */
export const removeUnusedImages = () =>
  attempt(NOT_SAVED, async () => {
    unwrap(
      await deleteUnreferenced(async () =>
        (await listImageFiles()).filter((name) => !unsaved.has(name))
      )
    )
    if (unsaved.size === 0) await AsyncStorage.removeItem(MAY_HAVE_STRAYS)
  })

/** At launch: the files of an import or an edit that the last run did not finish. */
export const removeStrayImages = () =>
  attempt(NOT_SAVED, async () => {
    unsaved.clear()
    if (await AsyncStorage.getItem(MAY_HAVE_STRAYS)) await removeUnusedImages()
  })

/**
 * Keeps the files on this list, whatever happens to their recipe, until the
 * result is called. The list may grow meanwhile.
 */
export function holdImages(names: readonly string[]) {
  holds.add(names)
  return () => {
    holds.delete(names)
    if (names.length > 0) void deleteImages(names)
  }
}
