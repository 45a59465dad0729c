import { useDeferredValue, useMemo, useRef } from "react"
import { Keyboard, StyleSheet, View, type TextInput } from "react-native"
import { loadUsuals } from "@/api/trip/history-service"
import { addGoodsToPlan } from "@/api/trip/plan-entries"
import { Band } from "@/components/Band"
import { DoneButton } from "@/components/DoneButton"
import { EmptyState } from "@/components/EmptyState"
import { GoodField } from "@/components/goods/GoodField"
import { IconButton } from "@/components/IconButton"
import { Loaded } from "@/components/Loaded"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { askToDiscard } from "@/components/sheets/confirm"
import { useCatalog } from "@/hooks/useCatalog"
import { useGoodEntry } from "@/hooks/useGoodEntry"
import { useLeaveGuard } from "@/hooks/useLeaveGuard"
import { usePurchases } from "@/hooks/usePurchases"
import { useQuery } from "@/hooks/useQuery"
import { showToast } from "@/hooks/useToast"
import type { Product } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import { productOptions } from "@/utils/catalog/product-options"
import { capitalised } from "@/utils/catalog/wording"
import { withAmount } from "@/utils/goods/edit-amount"
import {
  asProduct,
  oftenBoughtFirst,
  productsFor,
} from "@/utils/goods/suggestions"
import { askGoodAmount } from "./good-amount-sheet"
import { PickerHead } from "./PickerHead"
import { usePlan } from "./usePlan"

export function ProductPickerScreen() {
  const catalog = useCatalog()
  const plan = usePlan()
  const usuals = useQuery(loadUsuals, ["plans"])
  const purchases = usePurchases()
  const input = useRef<TextInput>(null)
  const entry = useGoodEntry(addGoodsToPlan)
  const isTyping = entry.text.trim() !== ""
  const good = entry.goods.at(-1)
  // "Add and close" may leave before the emptied field has rendered.
  useLeaveGuard(isTyping, async () => entry.isEmpty() || askToDiscard())

  const products = useMemo(
    () => oftenBoughtFirst(productOptions(catalog), purchases),
    [catalog, purchases]
  )
  const sought = useDeferredValue(good)
  const found = useMemo(
    () => (sought ? productsFor(sought, products) : products),
    [sought, products]
  )

  /** Asks for the amount of the last good, and adds it with any typed before it. */
  async function addWithAmount(name: string, draft: ItemDraft) {
    const isAdded = await askGoodAmount(capitalised(name), {
      initial: draft,
      submitLabel: "Add to plan",
      save: ({ note, ...amount }) =>
        addGoodsToPlan([
          ...entry.goods.slice(0, -1),
          { ...withAmount(draft, amount), note },
        ]),
    })
    if (!isAdded) return
    entry.type("")
    showToast(`Added ${name} to the plan`)
  }

  function pick({ id, name, defaultUnitId }: Product) {
    const draft = asProduct(id, good)
    if (draft.quantity === null) draft.unitId ??= defaultUnitId
    return addWithAmount(name, draft)
  }

  const isNew = good?.product.kind === "new"
  return (
    <Screen
      title="Add goods"
      footer={
        <DoneButton
          label={isTyping ? "Add and close" : "Done"}
          finish={entry.add}
        />
      }
    >
      <GoodField entry={entry} input={input} />
      <RowList
        data={found}
        extraData={good}
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={
          <>
            {isNew && (
              <Row
                title={`New product: ${capitalised(good.name)}`}
                tone="accent"
                onPress={() => addWithAmount(good.name, good)}
              />
            )}
            {/* Only hidden, so that it is not built again after each Enter. */}
            <View style={isTyping && styles.hidden}>
              <Loaded query={usuals}>
                {(past) => <PickerHead {...past} planned={plan.goods} />}
              </Loaded>
              {products.length > 0 && <Band title="All products" />}
            </View>
          </>
        }
        ListEmptyComponent={
          isTyping ? null : (
            <EmptyState
              icon="shopping-basket"
              title="No products yet"
              text="Type what you need. Next week it is here to tick."
            />
          )
        }
        renderItem={({ item }) => (
          <Row
            title={capitalised(item.name)}
            subtitle={item.subtitle}
            onPress={() => pick(item)}
            actions={
              <IconButton
                icon="add"
                tone="accent"
                label={`Add ${item.name}`}
                shields
                onPress={() => entry.add(item.id)}
              />
            }
          />
        )}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ hidden: { display: "none" } })
