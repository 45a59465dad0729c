// On Android, `text` and `write` hold the whole file in the small Java heap.
import { FileMode, type File } from "expo-file-system"

const PIECE_BYTES = 1_000_000

export function readInPieces(file: File) {
  const handle = file.open(FileMode.ReadOnly)
  try {
    const bytes = new Uint8Array(file.size)
    for (let at = 0; at < bytes.length; at += PIECE_BYTES)
      bytes.set(handle.readBytes(PIECE_BYTES), at)
    return bytes
  } finally {
    handle.close()
  }
}

export function writeInPieces(file: File, bytes: Uint8Array) {
  file.create({ overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  try {
    for (let at = 0; at < bytes.length; at += PIECE_BYTES)
      handle.writeBytes(bytes.slice(at, at + PIECE_BYTES))
  } finally {
    handle.close()
  }
}
