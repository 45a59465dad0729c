import { useDeferredValue, useMemo, useState } from "react"
import { addGoodsToPlan } from "@/api/trip/plan-entries"
import { EmptyState } from "@/components/EmptyState"
import { SearchField } from "@/components/forms/SearchField"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { useCatalog } from "@/hooks/useCatalog"
import { usePurchases } from "@/hooks/usePurchases"
import { showToast } from "@/hooks/useToast"
import type { Product } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import { productOptions } from "@/utils/catalog/product-options"
import { describeGood, oftenBoughtFirst } from "@/utils/goods/suggestions"
import { readTypedGoods } from "@/utils/goods/typed-goods"
import { filterByName } from "@/utils/text/search"
import { askGoodAmount } from "./good-amount-sheet"

const ADD = <Icon name="add" tone="accent" />

export function ProductPickerScreen() {
  const catalog = useCatalog()
  const purchases = usePurchases()
  const [text, setText] = useState("")
  const typed = useDeferredValue(text)
  const products = useMemo(
    () => oftenBoughtFirst(productOptions(catalog), purchases),
    [catalog, purchases]
  )

  // An amount may be typed with the name, as on the Plan.
  const reading = readTypedGoods(typed, catalog)
  const good =
    reading.ok && reading.value.length === 1 ? reading.value[0] : undefined
  const knownId =
    good?.product.kind === "known" ? good.product.productId : undefined
  const found = new Set([
    ...products.filter(({ id }) => id === knownId),
    ...filterByName(products, good?.name ?? typed),
  ])

  async function add(name: string, draft: ItemDraft) {
    const isAdded = await askGoodAmount(name, {
      initial: draft,
      submitLabel: "Add to plan",
      save: (amount) => addGoodsToPlan([{ ...draft, ...amount }]),
    })
    if (!isAdded) return
    setText("")
    showToast(`Added ${name} to the plan`)
  }

  const pick = ({ id, name, defaultUnitId }: Product) =>
    add(name, {
      ...(good?.quantity
        ? good
        : { quantity: null, unitId: defaultUnitId, size: null, note: "" }),
      product: { kind: "known", productId: id },
    })

  const isNew = good?.product.kind === "new"
  return (
    <Screen title="Add a good">
      <Stack padded>
        <SearchField
          label="Search or name a product"
          value={text}
          onChangeText={setText}
          error={reading.ok ? null : reading.problem.message}
        />
      </Stack>
      <RowList
        data={[...found]}
        ListHeaderComponent={
          isNew ? (
            <Row
              title={`New product: ${describeGood(good, catalog)}`}
              tone="accent"
              trailing={ADD}
              onPress={() => add(good.name, good)}
            />
          ) : null
        }
        ListEmptyComponent={
          isNew ? null : (
            <EmptyState
              icon="shopping-basket"
              title={typed ? "No products match" : "No products yet"}
              text="Type one product's name, and it is made for you."
            />
          )
        }
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={item.subtitle}
            trailing={ADD}
            onPress={() => pick(item)}
          />
        )}
      />
    </Screen>
  )
}
