import { StyleSheet, View, type ViewProps } from "react-native"
import { SIZES } from "@/constants/theme"

type Props = ViewProps & { row?: boolean; padded?: boolean; grow?: boolean }

/** Children with the standard gap, in a column or a row. */
export function Stack({ row, padded, grow, style, ...rest }: Props) {
  return (
    <View
      style={[
        styles.stack,
        row && styles.row,
        padded && styles.padded,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  stack: { gap: SIZES.gap },
  row: { flexDirection: "row" },
  padded: { paddingHorizontal: SIZES.gutter, paddingVertical: SIZES.gap },
  grow: { flex: 1 },
})
