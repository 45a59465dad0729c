import type { Ref } from "react"
import { FlatList, StyleSheet, type FlatListProps } from "react-native"
import { SIZES } from "@/constants/theme"

type Props<T> = FlatListProps<T> & {
  underFab?: boolean
  ref?: Ref<FlatList<T>>
}

/** A list of rows keyed by `id`, which draws little more than a screenful. */
export function RowList<T extends { id: string }>({
  underFab,
  ...rest
}: Props<T>) {
  return (
    <FlatList
      initialNumToRender={12}
      maxToRenderPerBatch={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.content, underFab && styles.underFab]}
      {...rest}
    />
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  underFab: { paddingBottom: SIZES.fab + 2 * SIZES.fabInset },
})
