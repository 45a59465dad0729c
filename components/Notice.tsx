import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { AppText } from "./AppText"

/** A strip that asks for attention, with its buttons as children. */
export function Notice({
  text,
  children,
}: {
  text: string
  children?: ReactNode
}) {
  return (
    <View
      style={[styles.notice, { backgroundColor: useTheme().attentionWash }]}
    >
      <AppText role="alert" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: SIZES.gutter,
    paddingRight: 6,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 10 },
})
