import { useEffect, useState } from "react"
import { Image, StyleSheet } from "react-native"
import { imageUri } from "@/api/recipes/image-service"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { logError } from "@/utils/log-error"

function Photo({ name }: { name: string }) {
  const [uri, setUri] = useState<string>()
  useEffect(() => void imageUri(name).then(setUri, logError), [name])
  return (
    <Image
      aria-hidden
      source={uri ? { uri } : undefined}
      // Android would otherwise hold each whole photo in memory.
      resizeMethod="resize"
      style={[styles.photo, { backgroundColor: useTheme().band }]}
    />
  )
}

/** A recipe's photo, if it has one. It goes after the name, so that names stay in line. */
export const Thumbnail = ({ photo }: { photo: string | null }) =>
  photo && <Photo key={photo} name={photo} />

const styles = StyleSheet.create({
  photo: { width: 42, height: 42, borderRadius: SIZES.inputRadius },
})
