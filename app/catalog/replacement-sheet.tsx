import { replaceProduct } from "@/api/catalog/product-service"
import { AppText } from "@/components/AppText"
import { pickProduct } from "@/components/sheets/pick"
import { SheetForm } from "@/components/sheets/SheetForm"
import { openSheet } from "@/hooks/useSheets"
import { showToast } from "@/hooks/useToast"
import type { Product } from "@/types/catalog"
import type { Result } from "@/types/result"
import { productLinkSchema } from "@/utils/catalog/forms"
import { inSeries } from "@/utils/catalog/wording"
import { succeed } from "@/utils/result"
import { LinkField } from "./fields"
import { useRowForm } from "./useRowForm"

type Props = { product: Product; uses: string[]; onDone: () => void }

function ReplacementForm({ product, uses, onDone }: Props) {
  const form = useRowForm({
    schema: productLinkSchema,
    values: { productId: "" },
    save: ({ productId }) => replaceProduct(product.id, productId),
    close: onDone,
  })
  return (
    <SheetForm
      form={form}
      submitLabel="Replace and delete"
      onSubmit={form.save}
    >
      <AppText>
        It is used by {inSeries(uses)}. Choose a product to take its place, with
        the same amounts. This can’t be undone.
      </AppText>
      <LinkField
        form={form}
        name="productId"
        label="Replacement"
        table="products"
        pick={(catalog, title, selectedId) =>
          pickProduct(catalog, title, { selectedId, exceptId: product.id })
        }
      />
    </SheetForm>
  )
}

/** Resolves to undefined if the product was kept. */
export const askForReplacement = (product: Product, uses: string[]) =>
  openSheet<Result>(`Delete “${product.name}”?`, (close) => (
    <ReplacementForm
      product={product}
      uses={uses}
      onDone={() => {
        showToast(`Replaced “${product.name}”`)
        close(succeed(undefined))
      }}
    />
  ))
