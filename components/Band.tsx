import { StyleSheet, View } from "react-native"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "./AppText"

/** A bold heading on a grey band. */
export function Band({ title }: { title: string }) {
  return (
    <View style={[styles.band, { backgroundColor: useTheme().band }]}>
      <AppText role="heading" aria-level={2} bold>
        {title}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  band: { paddingHorizontal: SIZES.gutter, paddingVertical: 6 },
})
