import type { Amount, SizedAmount } from "@/types/catalog"

/** A stated size holds for the unit that it was typed with, and for the pack that it describes. */
export function withAmount<T extends SizedAmount>(
  good: T,
  { quantity, unitId }: Amount
): T {
  const isSized = unitId === good.unitId || unitId === good.size?.unitId
  const size = quantity !== null && isSized ? good.size : null
  return { ...good, quantity, unitId, size }
}
