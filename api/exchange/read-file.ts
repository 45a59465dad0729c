import { LIMITS } from "@/constants/limits"
import type { OnProgress } from "@/types/exchange"
import type { ReceivedFile } from "@/types/file-review"
import {
  checkCategory,
  checkCookbook,
  checkHeader,
  checkImage,
  checkItem,
  checkProduct,
  checkRecipe,
  checkReferences,
  checkUnit,
  listOf,
} from "@/utils/exchange/check-file"
import { MARKER } from "@/utils/exchange/pack"
import { attempt, refuse, unwrap } from "../common/actions"
import { readDocument } from "../device/read-document"
import { mapPaced, stretch } from "./pace"

const NOT_OURS = "This file isn't a cookbook from this app"
const TOO_LARGE = `This file is over ${LIMITS.fileBytes / 1e6} MB, which is more than the app can open`
const UNREADABLE = "Couldn't read this file"

async function check(json: string, onProgress: OnProgress) {
  const each = <T>(
    rows: unknown,
    checkRow: (row: unknown) => T,
    from: number,
    to: number
  ) => mapPaced(listOf(rows), stretch(onProgress, from, to), checkRow)

  const header = checkHeader(json)
  const base = {
    ...MARKER,
    categories: await each(header.categories, checkCategory, 0, 0.01),
    units: await each(header.units, checkUnit, 0.01, 0.02),
    products: await each(header.products, checkProduct, 0.02, 0.1),
  }
  let file: ReceivedFile
  if (header.kind === "list") {
    const lines = await each(header.lines, checkItem, 0.1, 1)
    file = { ...base, kind: "list", lines }
  } else {
    file = {
      ...base,
      kind: "cookbook",
      cookbook: checkCookbook(header.cookbook),
      recipes: await each(header.recipes, checkRecipe, 0.1, 0.9),
      images: await each(header.images, checkImage, 0.9, 1),
    }
  }
  checkReferences(file)
  return file
}

/** The whole file, checked, or a refusal. */
export async function readExchangeFile(uri: string, onProgress: OnProgress) {
  const json = unwrap(
    await attempt(UNREADABLE, () => readDocument(uri, LIMITS.fileBytes))
  )
  return check(json ?? refuse(TOO_LARGE), onProgress).catch(() =>
    refuse(NOT_OURS)
  )
}
