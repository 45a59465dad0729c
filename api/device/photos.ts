import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"
import { Platform } from "react-native"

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
  const { width, height } = original
  // What is transparent would turn black. On Android a patch to the library does this.
  if (Platform.OS === "web")
    context.extent({ width, height, backgroundColor: "white" })
  if (width > MAX_WIDTH) context.resize({ width: MAX_WIDTH })
  const image = await context.renderAsync()
  try {
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    })
    return saved.base64 ?? ""
  } finally {
    for (const native of [context, original, image]) native.release()
  }
}
