import { useMemo, useState, type ReactNode } from "react"
import { EmptyState } from "@/components/EmptyState"
import { Fab } from "@/components/Fab"
import { SearchField } from "@/components/forms/SearchField"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { searchTable, type TableRow } from "@/utils/catalog/table-rows"

type Props<T> = {
  title: string
  /** What one row is, for "New product". */
  noun: string
  emptyText: string
  rows: TableRow<T>[]
  /** Opens the sheet for a row, or for a new one that is named as searched. */
  onEdit: (record: T | undefined, name: string) => unknown
  /** Shown above the search field. */
  children?: ReactNode
}

/** The screen that every table shares: search, rows and a button that adds. */
export function CatalogTable<T>(props: Props<T>) {
  const { title, noun, emptyText, rows, onEdit, children } = props
  const [typed, setTyped] = useState("")
  const found = useMemo(() => searchTable(rows, typed), [rows, typed])
  const plural = title.toLowerCase()
  return (
    <Screen title={title}>
      <Stack padded>
        {children}
        <SearchField
          label={`Search ${plural}`}
          value={typed}
          onChangeText={setTyped}
        />
      </Stack>
      <RowList
        // A new search starts at the top.
        key={`${noun}|${typed}`}
        underFab
        data={found}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={item.subtitle}
            value={item.value}
            onPress={() => onEdit(item.record, item.name)}
          />
        )}
        ListEmptyComponent={
          rows.length === 0 ? (
            <EmptyState
              icon="inbox"
              title={`No ${plural} yet`}
              text={emptyText}
            />
          ) : (
            <EmptyState
              icon="search-off"
              title={`No ${plural} match`}
              text="Check the spelling, or add it with the + button."
            />
          )
        }
      />
      <Fab label={`New ${noun}`} onPress={() => onEdit(undefined, typed)} />
    </Screen>
  )
}
