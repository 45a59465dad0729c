import { File, Paths } from "expo-file-system"
import { readInPieces } from "./file-pieces"

// iOS copies a file that another app hands over to here, and never removes it.
const IN_INBOX = /^file:.*\/Documents\/Inbox\/[^/]+$/

// Safe for Android's heap, and the only way to read an attachment that comes through a pipe.
const MOST_BYTES_AT_ONCE = 16_000_000

/** Android gives no handle on another app's attachment, but can copy it. */
async function readThroughCopy(file: File) {
  const copy = new File(Paths.cache, "received")
  try {
    await file.copy(copy, { overwrite: true })
    if (copy.size === 0) throw new Error("The copy is empty")
    return readInPieces(copy)
  } finally {
    if (copy.exists) copy.delete()
  }
}

/** The file's bytes, or null without reading them if it is over `maxBytes`. */
export async function readDocument(uri: string, maxBytes: number) {
  const file = new File(uri)
  try {
    const { size } = file
    if (size > maxBytes) return null
    return await (size > MOST_BYTES_AT_ONCE
      ? readThroughCopy(file)
      : file.bytes())
  } finally {
    if (IN_INBOX.test(uri) && file.exists) file.delete()
  }
}
