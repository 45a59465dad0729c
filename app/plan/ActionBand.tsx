import type { ComponentProps } from "react"
import { StyleSheet, View } from "react-native"
import { Band } from "@/components/Band"
import { Chip } from "@/components/Chip"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"

type Props = { title: string; action?: ComponentProps<typeof Chip> | false }

/** A heading with a button that acts on all the rows under it. */
export function ActionBand({ title, action }: Props) {
  return (
    <View style={[styles.band, { backgroundColor: useTheme().band }]}>
      <View style={styles.title}>
        <Band title={title} />
      </View>
      {action && <Chip shields {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    alignItems: "center",
    // As high without its button, so that the rows stay put.
    minHeight: SIZES.target,
    paddingRight: SIZES.gap,
  },
  title: { flex: 1 },
})
