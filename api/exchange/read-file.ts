import { LIMITS } from "@/constants/limits"
import type { OnProgress } from "@/types/exchange"
import type { ReceivedFile } from "@/types/file-review"
import type { Result } from "@/types/result"
import {
  checkCategory,
  checkCookbook,
  checkImage,
  checkProduct,
  checkRecipe,
  checkReferences,
  checkShare,
  checkTrip,
  checkUnit,
  listOf,
} from "@/utils/exchange/check-file"
import { MARKER } from "@/utils/exchange/pack"
import { fail } from "@/utils/result"
import { attempt, refuse } from "../common/actions"
import { readDocument } from "../device/read-document"
import { mapPaced, stretch } from "./pace"

const NOT_OURS = "This file isn't a cookbook from this app"
const TOO_LARGE = `This file is over ${LIMITS.fileBytes / 1e6} MB, which is more than the app can open`
const UNREADABLE = "Couldn't read this file"

const CAUSES = {
  encoding:
    "It isn't UTF-8 text. If another program saved it again, ask for the original.",
  cutOff: "It is cut off, or its text is broken. Ask for it again.",
  foreign: "It is another kind of file.",
  newer: "A newer version of the app made it. Update the app to open it.",
  damaged: "A part of it is missing or has a wrong value. Ask for it again.",
}

function orRefuse<T>(cause: string, work: () => T) {
  try {
    return work()
  } catch {
    return refuse(cause)
  }
}

function readHeader(bytes: Uint8Array) {
  // As a stream, so that a file cut inside a letter counts as cut off.
  const json = orRefuse(CAUSES.encoding, () =>
    new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true })
  )
  const header: Record<string, unknown> | null = orRefuse(
    !json || json.includes(MARKER.format) ? CAUSES.cutOff : CAUSES.foreign,
    () => JSON.parse(json)
  )
  if (header?.format !== MARKER.format) refuse(CAUSES.foreign)
  const version = Number.isInteger(header.version) ? Number(header.version) : 0
  if (version < 1) refuse(CAUSES.damaged)
  if (version > MARKER.version) refuse(CAUSES.newer)
  return { header, version }
}

async function check(
  { header, version }: ReturnType<typeof readHeader>,
  onProgress: OnProgress
) {
  const each = <T>(
    rows: unknown,
    checkRow: (row: unknown, version: number) => T,
    from: number,
    to: number
  ) =>
    mapPaced(listOf(rows), stretch(onProgress, from, to), (row) =>
      checkRow(row, version)
    )

  const base = {
    format: MARKER.format,
    version,
    categories: await each(header.categories, checkCategory, 0, 0.01),
    units: await each(header.units, checkUnit, 0.01, 0.02),
    products: await each(header.products, checkProduct, 0.02, 0.1),
  }
  let file: ReceivedFile
  if (header.kind === "list") {
    const lines = await each(header.lines, checkShare, 0.1, 1)
    const trips = version === 1 ? [] : listOf(header.trips).map(checkTrip)
    file = { ...base, kind: "list", trips, lines }
  } else if (header.kind === "cookbook") {
    file = {
      ...base,
      kind: "cookbook",
      cookbook: checkCookbook(header.cookbook),
      recipes: await each(header.recipes, checkRecipe, 0.1, 0.9),
      images: await each(header.images, checkImage, 0.9, 1),
    }
  } else refuse(CAUSES.damaged)
  checkReferences(file)
  return file
}

/** The whole file, checked, or why it is refused. */
export async function readExchangeFile(
  uri: string,
  onProgress: OnProgress
): Promise<Result<ReceivedFile>> {
  const read = await attempt(UNREADABLE, () =>
    readDocument(uri, LIMITS.fileBytes)
  )
  if (!read.ok) return read
  const bytes = read.value
  if (!bytes) return fail(TOO_LARGE)
  const file = await attempt(CAUSES.damaged, async () =>
    check(readHeader(bytes), onProgress).catch(() => refuse(CAUSES.damaged))
  )
  return file.ok
    ? file
    : { ok: false, problem: { message: NOT_OURS, cause: file.problem.message } }
}
