import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useRef, useState } from "react"
import { ScrollView, StyleSheet, type TextInput } from "react-native"
import { SIZES } from "@/constants/theme"
import { useCatalog } from "@/hooks/useCatalog"
import { useGoodEntry, type SaveGoods } from "@/hooks/useGoodEntry"
import { usePurchases } from "@/hooks/usePurchases"
import { capitalised } from "@/utils/catalog/wording"
import { completeGood, oftenBought } from "@/utils/goods/suggestions"
import { Chip } from "../Chip"
import { GoodField } from "./GoodField"

type Props = { save: SaveGoods; wantedIds: ReadonlySet<string> }

/** The field for goods above a list, with suggestions that fold away. */
export function GoodEntryBar({ save, wantedIds }: Props) {
  const input = useRef<TextInput>(null)
  // Not tied to focus: closing on blur would shift the rows under a finger.
  const [isOpen, setIsOpen] = useState(false)
  const entry = useGoodEntry(save)
  const catalog = useCatalog()
  const purchases = usePurchases(isOpen)

  useFocusEffect(useCallback(() => () => setIsOpen(false), []))

  const last = entry.goods.at(-1)
  const suggestions = last
    ? completeGood(last, catalog, purchases)
    : entry.text.trim()
      ? []
      : oftenBought(catalog, purchases, wantedIds)
  return (
    <GoodField entry={entry} input={input} folding={{ isOpen, setIsOpen }}>
      {isOpen && suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((product) => (
            <Chip
              key={product.id}
              label={capitalised(product.name)}
              aria-label={`Add ${product.name}`}
              shields
              onPress={() => {
                input.current?.focus()
                return entry.add(product.id)
              }}
            />
          ))}
        </ScrollView>
      )}
    </GoodField>
  )
}

const styles = StyleSheet.create({
  chips: { gap: 8, paddingHorizontal: SIZES.gutter },
})
