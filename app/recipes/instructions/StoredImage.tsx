import { useEffect, useState } from "react"
import { Image, StyleSheet } from "react-native"
import { imageUri } from "@/api/recipes/image-service"
import { AppText } from "@/components/AppText"
import { Tappable } from "@/components/Tappable"
import { openSheet } from "@/hooks/useSheets"
import { EnlargedImage } from "./EnlargedImage"

type Picture = { uri: string; width: number; height: number }

async function findPicture(name: string) {
  const uri = await imageUri(name)
  if (!uri) return null
  return new Promise<Picture>((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ uri, width, height }),
      reject
    )
  )
}

/** One of the app's images, at most as wide as there is room for. A tap enlarges it. */
export function StoredImage({ name, label }: { name: string; label: string }) {
  const [found, setFound] = useState<{
    name: string
    picture: Picture | null
  }>()
  useEffect(() => {
    let isCurrent = true
    void findPicture(name)
      .catch(() => null)
      .then((picture) => isCurrent && setFound({ name, picture }))
    return () => void (isCurrent = false)
  }, [name])

  if (found?.name !== name) return null
  if (!found.picture)
    return <AppText tone="muted">This photo is missing.</AppText>
  const { uri, width, height } = found.picture
  const aspectRatio = width / height
  const enlarge = () =>
    openSheet(label, () => <EnlargedImage {...{ uri, aspectRatio, label }} />)
  return (
    <Tappable aria-label={`Enlarge ${label.toLowerCase()}`} onPress={enlarge}>
      {({ pressed }) => (
        <Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          style={[
            styles.image,
            { maxWidth: width, aspectRatio },
            pressed && styles.pressed,
          ]}
        />
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  image: { width: "100%" },
  pressed: { opacity: 0.75 },
})
