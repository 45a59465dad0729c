import { useEffect, useState } from "react"
import { Linking } from "react-native"
import { attempt } from "@/api/common/actions"
import type { PhotoOrigin } from "@/api/device/photos"
import { CAMERA_OFF, holdImages, pickImage } from "@/api/recipes/image-service"
import { askToConfirm } from "@/components/sheets/confirm"
import { report } from "@/hooks/useToast"

export const PHOTO_ORIGINS = [
  { origin: "library", name: "Choose a photo", icon: "photo-library" },
  { origin: "camera", name: "Take a photo", icon: "photo-camera" },
] as const

/** The new photo's name. Undefined if the user cancelled, or has been told what failed. */
async function askForPhoto(origin: PhotoOrigin) {
  const picked = await pickImage(origin)
  if (picked.ok) return picked.value
  if (picked.problem.message !== CAMERA_OFF) return void report(picked)
  const question = {
    title: "The camera is off",
    text: CAMERA_OFF,
    yes: "Settings",
    isDanger: false,
  }
  if (await askToConfirm(question))
    await report(
      attempt("Couldn't open Settings.", () => Linking.openSettings())
    )
}

/**
 * Gives the way to ask for a photo. The saved photos and the new ones are kept
 * while the form is open; those that no recipe has by then are deleted.
 */
export function useFormPhotos(saved: () => string[]) {
  const [names] = useState(saved)
  useEffect(() => holdImages(names), [names])
  return async (origin: PhotoOrigin) => {
    const name = await askForPhoto(origin)
    if (name) names.push(name)
    return name
  }
}
