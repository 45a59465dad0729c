// The List's controls, which share the title bar to leave the goods more room.
import { useNavigation } from "@react-navigation/native"
import { StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { Icon } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import { Tappable } from "@/components/Tappable"
import { useActiveStore, useTrip } from "@/hooks/useTrip"
import { printList, showListShareMenu } from "../exchange/share-actions"
import { openStoreSheet } from "./store-sheet"

export function StoreSelector() {
  const store = useActiveStore()
  return (
    <Tappable
      aria-label={`Store: ${store?.name ?? "none"}`}
      style={styles.store}
      onPress={() => openStoreSheet()}
    >
      <AppText
        size="caption"
        bold
        tone="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {store?.name ?? "Any store"}
      </AppText>
      <Icon name="arrow-drop-down" size={19} tone="accent" />
    </Tappable>
  )
}

export function ListActions() {
  const navigation = useNavigation()
  const hasList = useTrip((trip) => trip.plan.status !== "draft")
  return (
    <>
      {hasList && (
        <IconButton
          icon="kitchen"
          label="Stock Check"
          onPress={() => navigation.navigate("StockCheck")}
        />
      )}
      <IconButton icon="print" label="Print" onPress={() => printList()} />
      <IconButton
        icon="share"
        label="Share"
        onPress={() => showListShareMenu()}
      />
    </>
  )
}

const styles = StyleSheet.create({
  // Its target reaches up over the title.
  store: {
    flexDirection: "row",
    alignItems: "flex-end",
    marginTop: -24,
    paddingTop: 24,
  },
  name: { flexShrink: 1 },
})
