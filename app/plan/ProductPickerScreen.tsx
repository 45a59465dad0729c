import { useMemo, useRef } from "react"
import type { TextInput } from "react-native"
import { addGoodsToPlan } from "@/api/trip/plan-entries"
import { EmptyState } from "@/components/EmptyState"
import { GoodField } from "@/components/goods/GoodField"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { useCatalog } from "@/hooks/useCatalog"
import { useGoodEntry, type SaveGoods } from "@/hooks/useGoodEntry"
import { usePurchases } from "@/hooks/usePurchases"
import { showToast } from "@/hooks/useToast"
import type { Product } from "@/types/catalog"
import type { ItemDraft } from "@/types/recipe"
import { productOptions } from "@/utils/catalog/product-options"
import {
  asProduct,
  describeGood,
  oftenBoughtFirst,
} from "@/utils/goods/suggestions"
import { succeed } from "@/utils/result"
import { filterByName } from "@/utils/text/search"
import { askGoodAmount } from "./good-amount-sheet"

const ADD = <Icon name="add" tone="accent" />

const save: SaveGoods = async (goods) => {
  const saved = await addGoodsToPlan(goods)
  return saved.ok ? succeed(undefined) : saved
}

export function ProductPickerScreen() {
  const catalog = useCatalog()
  const purchases = usePurchases()
  const input = useRef<TextInput>(null)
  const entry = useGoodEntry(save)
  const products = useMemo(
    () => oftenBoughtFirst(productOptions(catalog), purchases),
    [catalog, purchases]
  )

  const good = entry.goods.at(-1)
  const knownId =
    good?.product.kind === "known" ? good.product.productId : undefined
  const found = new Set([
    ...products.filter(({ id }) => id === knownId),
    ...filterByName(products, good?.name ?? entry.text),
  ])

  async function add(name: string, draft: ItemDraft) {
    const isAdded = await askGoodAmount(name, {
      initial: draft,
      submitLabel: "Add to plan",
      save: (amount) =>
        addGoodsToPlan([...entry.goods.slice(0, -1), { ...draft, ...amount }]),
    })
    if (!isAdded) return
    entry.type("")
    showToast(`Added ${name} to the plan`)
  }

  const pick = ({ id, name, defaultUnitId }: Product) =>
    add(name, {
      ...asProduct(id, good),
      ...(!good?.quantity && { unitId: defaultUnitId }),
    })

  const isNew = good?.product.kind === "new"
  return (
    <Screen title="Add a good">
      <GoodField entry={entry} input={input} />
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
              title={entry.text ? "No products match" : "No products yet"}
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
