import { useCallback, type ComponentProps, type ComponentType } from "react"
import { RowList } from "@/components/RowList"
import { ShelfBand } from "./ShelfBand"
import type { ShelfRow } from "./useShelfRows"

type Props = Omit<ComponentProps<typeof RowList<ShelfRow>>, "renderItem"> & {
  /** Memoised, and reads its own line. */
  Line: ComponentType<{ id: string }>
}

export function ShelfList({ Line, ...rest }: Props) {
  const renderItem = useCallback(
    ({ item }: { item: ShelfRow }) =>
      item.shelf ? (
        <ShelfBand id={item.id} {...item.shelf} />
      ) : (
        <Line id={item.id} />
      ),
    [Line]
  )
  return <RowList renderItem={renderItem} {...rest} />
}
