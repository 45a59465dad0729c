import { useState } from "react"
import { getCatalog } from "@/api/catalog/catalog-state"
import { findUnitUses, saveUnit } from "@/api/catalog/unit-service"
import { Button } from "@/components/Button"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Intro } from "@/components/Intro"
import { SheetBody } from "@/components/sheets/SheetBody"
import { Stack } from "@/components/Stack"
import { openSheet } from "@/hooks/useSheets"
import type { Unit } from "@/types/catalog"
import { redefinitionFactor } from "@/utils/catalog/unit-rules"
import { inSeries } from "@/utils/catalog/wording"
import { fail } from "@/utils/result"

type Keeping = NonNullable<Parameters<typeof saveUnit>[2]>
type Props = {
  name: string
  factor: number
  uses: string[]
  onSave: (keeping: Keeping) => void
}

function KeepingForm({ name, factor, uses, onSave }: Props) {
  const [keeping, setKeeping] = useState<Keeping>("worth")
  const choice = (value: Keeping, subtitle: string) => (
    <ChoiceRow
      role="radio"
      title={`Keep their ${value}`}
      subtitle={subtitle}
      isChecked={keeping === value}
      onPress={() => setKeeping(value)}
    />
  )
  return (
    <SheetBody>
      <Intro>{`“${name}” is used by ${inSeries(uses)}.`}</Intro>
      {choice(
        "worth",
        `1 ${name} becomes ${Number(factor.toPrecision(3))} ${name}, and you buy the same.`
      )}
      {choice(
        "number",
        `1 ${name} stays 1 ${name}, which is now ${factor < 1 ? "more" : "less"}.`
      )}
      <Stack padded>
        <Button label="Change the factor" onPress={() => onSave(keeping)} />
      </Stack>
    </SheetBody>
  )
}

/** Saves a unit, asking first if a new factor would touch saved amounts. */
export async function redefineUnit(old: Unit, next: Omit<Unit, "id">) {
  const factor = redefinitionFactor(old, next, getCatalog().units)
  const uses = await findUnitUses(old.id)
  if (!uses.ok) return uses
  if (!factor || factor === 1 || uses.value.length === 0)
    return saveUnit(next, old.id)
  const keeping = await openSheet<Keeping>(
    "What about saved amounts?",
    (close) => (
      <KeepingForm
        name={old.name}
        factor={factor}
        uses={uses.value}
        onSave={close}
      />
    )
  )
  return keeping
    ? saveUnit(next, old.id, keeping)
    : fail("The new factor is not saved yet.")
}
