import { removeEquivalent, saveEquivalent } from "@/api/catalog/product-service"
import { AMOUNT_KEYPAD } from "@/components/forms/Field"
import { FormField } from "@/components/forms/FormField"
import { Intro } from "@/components/Intro"
import { Row } from "@/components/Row"
import { MenuRow } from "@/components/sheets/menu"
import { pickUnit } from "@/components/sheets/pick"
import { SheetBody } from "@/components/sheets/SheetBody"
import { useCatalog } from "@/hooks/useCatalog"
import { openSheet } from "@/hooks/useSheets"
import { useTrip } from "@/hooks/useTrip"
import type { Amount, Equivalent, Product } from "@/types/catalog"
import {
  describeEquivalent,
  typicalEquivalents,
} from "@/utils/catalog/equivalents"
import { equivalentSchema, factorText } from "@/utils/catalog/forms"
import { LinkField } from "./fields"
import { RowForm } from "./RowForm"
import { useRowForm } from "./useRowForm"

type FormProps = { product: Product; old?: Equivalent; close: () => void }

function EquivalentForm({ product, old, close }: FormProps) {
  const form = useRowForm({
    schema: equivalentSchema,
    values: old
      ? { ...old, quantity: factorText(old.quantity) }
      : { unitId: null, quantity: "", inUnitId: "g" },
    save: (values) => saveEquivalent(product.id, values),
    close,
  })
  const isOwn = old && product.equivalents.includes(old)
  const unit = {
    form,
    table: "units",
    placeholder: "piece",
    pick: pickUnit,
  } as const
  return (
    <RowForm
      form={form}
      remove={
        isOwn ? () => removeEquivalent(product.id, old.unitId) : undefined
      }
    >
      <LinkField {...unit} name="unitId" label="One" />
      <FormField
        control={form.control}
        name="quantity"
        label="Is about"
        onSubmitEditing={form.save}
        {...AMOUNT_KEYPAD}
      />
      <LinkField {...unit} name="inUnitId" label="Of the unit" />
    </RowForm>
  )
}

function Equivalents({
  productId,
  amounts,
}: {
  productId: string
  amounts?: Amount[]
}) {
  const catalog = useCatalog()
  const isCombining = useTrip(({ plan }) => plan.isCombining)
  const product = catalog.products.byId.get(productId)
  if (!product) return null

  const edit = (old?: Equivalent) =>
    openSheet(`Equivalent for ${product.name}`, (close) => (
      <EquivalentForm {...{ product, old, close }} />
    ))
  const all = [
    ...product.equivalents,
    ...typicalEquivalents(product, catalog, amounts),
  ]
  const typical = isCombining
    ? "Typical"
    : "Typical, and unused while Combine is off"
  return (
    <SheetBody>
      <Intro>
        An equivalent lets a count, a weight and a volume share one line.
      </Intro>
      {all.map((one) => (
        <Row
          key={one.unitId}
          title={describeEquivalent(one, catalog.units)}
          subtitle={product.equivalents.includes(one) ? "Yours" : typical}
          onPress={() => edit(one)}
        />
      ))}
      <MenuRow label="Add an equivalent" icon="add" run={() => edit()} />
    </SheetBody>
  )
}

/** With a line's `amounts`, it leaves out the typical figures that they do not use. */
export const openEquivalents = ({ id, name }: Product, amounts?: Amount[]) =>
  openSheet(`Equivalents of ${name}`, () => (
    <Equivalents productId={id} amounts={amounts} />
  ))
