import { useMemo, useState, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import type { Trip } from "@/api/trip/trip-state"
import { setRunningLow, setStaples } from "@/api/trip/staple-service"
import { AppText } from "@/components/AppText"
import { Band } from "@/components/Band"
import { Button } from "@/components/Button"
import { Chip } from "@/components/Chip"
import { ChipRow } from "@/components/ChipRow"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { SIZES } from "@/constants/theme"
import { useCatalog } from "@/hooks/useCatalog"
import { report, reportWithUndo } from "@/hooks/useToast"
import { useTrip } from "@/hooks/useTrip"
import type { Product } from "@/types/catalog"
import type { ListLine } from "@/types/plan"
import { rowsOf } from "@/utils/catalog/lookup"
import { capitalised } from "@/utils/catalog/wording"
import { isAnyAmount, isStillToBuy } from "@/utils/list/line"
import { isCoveredStaple, isLikelyStaple } from "@/utils/list/staples"
import { byName, countOf } from "@/utils/text/names"
import { toggled } from "@/utils/toggled"

const productsOn =
  (test: (line: ListLine) => boolean) =>
  ({ lines }: Trip) =>
    new Set([...lines.values()].filter(test).map(({ productId }) => productId))

type ChipsProps = {
  hint: string
  products: Product[]
  /** What a chosen chip says of its product. */
  meaning: string
  isChosen: (id: string) => boolean
  onPress: (id: string) => unknown
  children?: ReactNode
}

function ProductChips({
  hint,
  products,
  meaning,
  isChosen,
  onPress,
  children,
}: ChipsProps) {
  return (
    <View style={styles.group}>
      <AppText size="caption" tone="muted">
        {hint}
      </AppText>
      <ChipRow>
        {products.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            aria-checked={isChosen(id)}
            aria-label={`${meaning} ${name}`}
            label={capitalised(name)}
            isSelected={isChosen(id)}
            onPress={() => onPress(id)}
          />
        ))}
      </ChipRow>
      {children}
    </View>
  )
}

type LikelyProps = {
  leftOut: ReadonlySet<string>
  onChange: (leftOut: ReadonlySet<string>) => void
}

/** They stay on the list until the user accepts them. */
export function LikelyStaples({ leftOut, onChange }: LikelyProps) {
  const { products } = useCatalog()
  const likely = [...useTrip(productsOn(isLikelyStaple))]
    .flatMap((id) => products.byId.get(id) ?? [])
    .sort(byName)
  if (likely.length === 0) return null

  const count = likely.filter(({ id }) => !leftOut.has(id)).length
  const accept = () =>
    reportWithUndo(
      setStaples(likely.map(({ id }) => [id, !leftOut.has(id)])),
      `${countOf(count, "staple")} off the list`,
      () => setStaples(likely.map(({ id }) => [id, null]))
    )
  return (
    <>
      <Band title="Always at home?" icon="home" />
      <ProductChips
        hint="Staples stay off your lists until you run low. Tap any that you don't keep."
        products={likely}
        meaning="Always have"
        isChosen={(id) => !leftOut.has(id)}
        onPress={(id) => onChange(toggled(leftOut, id))}
      >
        <Button
          kind="outline"
          label={
            count > 0 ? `Keep ${countOf(count, "staple")}` : "None of these"
          }
          shields
          onPress={accept}
        />
      </ProductChips>
    </>
  )
}

/** One folded line, which names those that this list relies on. */
export function KeptStaples() {
  const { products } = useCatalog()
  const staples = useMemo(
    () =>
      rowsOf(products)
        .filter(({ isStaple }) => isStaple)
        .sort(byName),
    [products]
  )
  const covered = useTrip(productsOn(isCoveredStaple))
  const low = useTrip(
    productsOn((line) => line.needs.some(isAnyAmount) && isStillToBuy(line))
  )
  const [isOpen, setIsOpen] = useState(false)
  if (staples.length === 0) return null

  const names = staples
    .filter(({ id }) => covered.has(id))
    .map(({ name }) => capitalised(name))
  return (
    <>
      <Row
        title="Staples at home"
        // Unfolded it would change height under the finger.
        subtitle={
          isOpen ? undefined : names.join(", ") || "None needed this time"
        }
        aria-expanded={isOpen}
        leading={<Icon name="home" tone="accent" />}
        trailing={<Icon name={isOpen ? "expand-less" : "expand-more"} />}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <ProductChips
          hint="Tap what is running low, and it goes on the list."
          products={staples}
          meaning="Running low on"
          isChosen={(id) => low.has(id)}
          onPress={(id) => report(setRunningLow(id, !low.has(id)))}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  group: {
    gap: 6,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: SIZES.gap,
  },
})
