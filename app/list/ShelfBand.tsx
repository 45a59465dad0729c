import { memo } from "react"
import { Band } from "@/components/Band"
import type { IconName } from "@/components/Icon"
import type { StarterCategoryId } from "@/constants/starter-categories"
import { useTrip } from "@/hooks/useTrip"

const ICONS: Partial<Record<string, IconName>> = {
  produce: "eco",
  bakery: "bakery-dining",
  dairy: "egg",
  meat: "set-meal",
  frozen: "ac-unit",
  grains: "ramen-dining",
  tins: "inventory-2",
  sauces: "water-drop",
  spices: "grain",
  baking: "cake",
  snacks: "cookie",
  drinks: "local-cafe",
  household: "cleaning-services",
} satisfies Partial<Record<StarterCategoryId, IconName>>

const SteadyBand = memo(Band)

type Props = { id: string; name: string; lineIds: string[] }

export function ShelfBand({ id, name, lineIds }: Props) {
  const left = useTrip(
    ({ lines }) =>
      lineIds.filter((one) => lines.get(one)?.status === "open").length
  )
  return (
    <SteadyBand
      title={name}
      icon={ICONS[id] ?? "shopping-basket"}
      count={left > 0 ? `${left} to buy` : "Done"}
    />
  )
}
