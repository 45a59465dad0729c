import { memo } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Tappable } from "@/components/Tappable"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { useActiveStore } from "@/hooks/useTrip"
import { printList, showListShareMenu } from "../exchange/share-actions"
import { openStoreSheet } from "./store-sheet"

export const ListToolbar = memo(function ListToolbar() {
  const store = useActiveStore()
  return (
    <View style={[styles.bar, { backgroundColor: useTheme().sheet }]}>
      <Tappable
        aria-label={`Store: ${store?.name ?? "none"}`}
        style={styles.store}
        onPress={() => openStoreSheet()}
      >
        <Icon name="storefront" tone="accent" />
        <AppText bold tone="accent" numberOfLines={1} style={styles.name}>
          {store?.name ?? "Choose a store"}
        </AppText>
        <Icon name="arrow-drop-down" tone="accent" />
      </Tappable>
      <IconButton icon="print" label="Print" onPress={() => printList()} />
      <IconButton
        icon="share"
        label="Share"
        onPress={() => showListShareMenu()}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingRight: 6 },
  store: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SIZES.gutter,
  },
  name: { flexShrink: 1, marginLeft: 8 },
})
