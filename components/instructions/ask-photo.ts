import { Linking } from "react-native"
import type { PhotoOrigin } from "@/api/device/photos"
import { CAMERA_OFF, pickImage } from "@/api/image-service"
import { report } from "@/hooks/useToast"
import { askToConfirm } from "../sheets/confirm"

export const PHOTO_ORIGINS = [
  { origin: "library", name: "Choose a photo", icon: "photo-library" },
  { origin: "camera", name: "Take a photo", icon: "photo-camera" },
] as const

/** The new photo's name. Undefined if the user cancelled, or has been told what failed. */
export async function askForPhoto(origin: PhotoOrigin) {
  const picked = await pickImage(origin)
  if (picked.ok) return picked.value
  if (picked.problem.message !== CAMERA_OFF) return void report(picked)
  const question = {
    title: "The camera is off",
    text: CAMERA_OFF,
    yes: "Settings",
    isDanger: false,
  }
  if (await askToConfirm(question)) await Linking.openSettings()
}
