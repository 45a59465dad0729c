import { Directory, File, Paths } from "expo-file-system"

const folder = () => new Directory(Paths.document, "images")

function existing(name: string) {
  const file = new File(folder(), name)
  return file.exists ? file : undefined
}

export async function writeImageFile(name: string, base64: string) {
  folder().create({ idempotent: true })
  const file = new File(folder(), name)
  file.create()
  try {
    file.write(base64, { encoding: "base64" })
  } catch (error) {
    file.delete()
    throw error
  }
}

export const readImageFile = async (name: string) => existing(name)?.base64()

export const imageFileUri = async (name: string) => existing(name)?.uri

export const deleteImageFile = async (name: string) => existing(name)?.delete()

export const listImageFiles = async () =>
  folder().exists
    ? folder()
        .list()
        .map(({ name }) => name)
    : []
