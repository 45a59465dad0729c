import { useMemo, useState } from "react"
import { openSheet } from "@/hooks/useSheets"
import type { Catalog } from "@/types/catalog"
import { rowsOf } from "@/utils/catalog/lookup"
import { productOptions } from "@/utils/catalog/product-options"
import { byName } from "@/utils/text/names"
import { filterByName } from "@/utils/text/search"
import { ChoiceRow } from "../ChoiceRow"
import { EmptyState } from "../EmptyState"
import { SearchField } from "../forms/SearchField"
import { RowList } from "../RowList"
import { Stack } from "../Stack"
import { MenuRow, type MenuItem } from "./menu"

type Option = { id: string; name: string; subtitle?: string }

type Choices = {
  options: Option[]
  selectedId?: string | null
  /** A row above the options, such as "New cookbook". It gets the search text. */
  extra?: Omit<MenuItem, "run"> & {
    run: (typed: string) => Promise<string | undefined>
  }
}

const SEARCH_FROM = 16

function Picker({
  options,
  selectedId,
  extra,
  onPick,
}: Choices & { onPick: (id: string) => void }) {
  const [typed, setTyped] = useState("")
  const found = useMemo(() => filterByName(options, typed), [options, typed])
  async function runExtra() {
    const id = await extra?.run(typed)
    if (id !== undefined) onPick(id)
  }
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <Stack padded>
          <SearchField label="Search" value={typed} onChangeText={setTyped} />
        </Stack>
      )}
      {extra && <MenuRow {...extra} run={runExtra} />}
      <RowList
        data={found}
        initialNumToRender={SEARCH_FROM}
        ListEmptyComponent={
          extra ? null : (
            <EmptyState icon="search-off" title="Nothing to choose from" />
          )
        }
        renderItem={({ item }) => (
          <ChoiceRow
            role="radio"
            title={item.name}
            subtitle={item.subtitle}
            isChecked={item.id === selectedId}
            onPress={() => onPick(item.id)}
          />
        )}
      />
    </>
  )
}

/** Resolves to the chosen id, or undefined if the sheet was dismissed. */
export const pickOne = (title: string, choices: Choices) =>
  openSheet<string>(title, (close) => <Picker {...choices} onPick={close} />)

export const pickCategory = (
  { categories }: Catalog,
  title: string,
  selectedId?: string | null
) =>
  pickOne(title, {
    options: rowsOf(categories).sort(byName),
    selectedId,
  })

export const NO_UNIT = "No unit"

/** Null is "No unit". */
export async function pickUnit(
  { units }: Pick<Catalog, "units">,
  title: string,
  selectedId?: string | null
) {
  const options = [{ id: "", name: NO_UNIT }, ...rowsOf(units)]
  const id = await pickOne(title, {
    options,
    selectedId: selectedId === null ? "" : selectedId,
  })
  return id === "" ? null : id
}

export const pickProduct = (
  catalog: Catalog,
  title: string,
  {
    exceptId,
    ...choices
  }: Omit<Choices, "options"> & { exceptId?: string } = {}
) =>
  pickOne(title, {
    options: productOptions(catalog).filter(({ id }) => id !== exceptId),
    ...choices,
  })
