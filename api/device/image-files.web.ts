import { createStore, del, get, keys, set } from "idb-keyval"
import { jpegDataUri } from "@/utils/instructions/image-name"

const store = createStore("images", "files")

export const writeImageFile = (name: string, base64: string) =>
  set(name, base64, store)

export const readImageFile = (name: string) => get<string>(name, store)

export async function imageFileUri(name: string) {
  const base64 = await readImageFile(name)
  return base64 && jpegDataUri(base64)
}

export const deleteImageFile = (name: string) => del(name, store)

export const listImageFiles = () => keys<string>(store)
