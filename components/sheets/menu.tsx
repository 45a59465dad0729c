import type { ReactNode } from "react"
import { openSheet } from "@/hooks/useSheets"
import { Icon, type IconName } from "../Icon"
import { Row } from "../Row"
import { SheetBody } from "./SheetBody"

export type MenuItem = {
  label: string
  icon: IconName
  isDanger?: boolean
  run: () => unknown
}

export function MenuRow({ label, icon, isDanger, run }: MenuItem) {
  const tone = isDanger ? "danger" : undefined
  return (
    <Row
      title={label}
      tone={tone}
      leading={<Icon name={icon} tone={tone} />}
      onPress={run}
    />
  )
}

/** Closes, then runs the item that was chosen. False items are left out. */
export async function showMenu(
  title: string,
  items: (MenuItem | false)[],
  header?: ReactNode
) {
  const chosen = await openSheet<MenuItem>(title, (close) => (
    <SheetBody>
      {header}
      {items.map(
        (item) =>
          item && <MenuRow key={item.label} {...item} run={() => close(item)} />
      )}
    </SheetBody>
  ))
  await chosen?.run()
}
