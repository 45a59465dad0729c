import { useState } from "react"
import {
  Image,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native"
import { AppText } from "@/components/AppText"
import { Stepper } from "@/components/Stepper"

const MAX_ZOOM = 4

type Props = { uri: string; aspectRatio: number; label: string }

/** A photo at a multiple of the screen's width, to read small print. */
export function EnlargedImage({ uri, aspectRatio, label }: Props) {
  const [zoom, setZoom] = useState(2)
  const width = zoom * useWindowDimensions().width
  return (
    <>
      <ScrollView>
        <ScrollView horizontal tabIndex={0}>
          <Image
            accessible
            role="img"
            aria-label={`${label}, enlarged`}
            source={{ uri }}
            style={{ width, height: width / aspectRatio }}
          />
        </ScrollView>
      </ScrollView>
      <View style={styles.zoom}>
        <Stepper
          subject="zoom"
          canLess={zoom > 1}
          canMore={zoom < MAX_ZOOM}
          onStep={(step) => setZoom(zoom + step)}
        >
          <AppText bold>{zoom}×</AppText>
        </Stepper>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  zoom: { alignItems: "center", paddingTop: 8 },
})
