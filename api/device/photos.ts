import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"

export type PhotoOrigin = "library" | "camera"

const MAX_WIDTH = 1024
const JPEG_QUALITY = 0.6

/** Prompts only the first time. The system's library picker needs no permission. */
export const mayUseCamera = async () =>
  (await requestCameraPermissionsAsync()).granted

/** The chosen photo's address, or undefined if the user cancelled. */
export async function choosePhoto(origin: PhotoOrigin) {
  const open = origin === "camera" ? launchCameraAsync : launchImageLibraryAsync
  return (await open({ mediaTypes: ["images"] })).assets?.[0]?.uri
}

/** The photo as a small JPEG, in base64. */
export async function shrinkPhoto(uri: string) {
  const context = ImageManipulator.manipulate(uri)
  // Measured after decoding: a picker may report 0, or the width before rotation.
  const original = await context.renderAsync()
  const image =
    original.width > MAX_WIDTH
      ? await context.resize({ width: MAX_WIDTH }).renderAsync()
      : original
  try {
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    })
    return saved.base64 ?? ""
  } finally {
    for (const native of new Set([context, original, image])) native.release()
  }
}
