import { useCallback, type ComponentProps, type ComponentType } from "react"
import { Band } from "@/components/Band"
import { RowList } from "@/components/RowList"
import type { ShelfRow } from "./useShelfRows"

type Props = Omit<ComponentProps<typeof RowList<ShelfRow>>, "renderItem"> & {
  /** Memoised, and reads its own line. */
  Line: ComponentType<{ id: string }>
}

export function ShelfList({ Line, ...rest }: Props) {
  const renderItem = useCallback(
    ({ item }: { item: ShelfRow }) =>
      item.heading ? <Band title={item.heading} /> : <Line id={item.id} />,
    [Line]
  )
  return <RowList renderItem={renderItem} {...rest} />
}
