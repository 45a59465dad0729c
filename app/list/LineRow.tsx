import { memo } from "react"
import { setTicked } from "@/api/trip/line-service"
import { CheckMark } from "@/components/CheckMark"
import { IconButton } from "@/components/IconButton"
import { Row } from "@/components/Row"
import { useProductName, useUnits } from "@/hooks/useCatalog"
import { report } from "@/hooks/useToast"
import { useLine, useTrip } from "@/hooks/useTrip"
import { describeLine, inOneLine, titleOf } from "@/utils/list/describe-line"
import { formatDue } from "@/utils/reminders/format-due"
import { findReminder } from "@/utils/reminders/match"
import { markUnavailable, openLineMenu } from "./line-actions"

export const LineRow = memo(function LineRow({ id }: { id: string }) {
  const line = useLine(id)
  const units = useUnits()
  const name = useProductName(line?.productId ?? "")
  const isUnavailable = line?.status === "unavailable"
  const dueAt = useTrip((trip) =>
    isUnavailable ? findReminder(trip.reminders, id)?.dueAt : undefined
  )
  if (!line) return null

  const isTicked = line.status === "ticked"
  const { amount, details } = describeLine(line, units)
  const subtitle = inOneLine([
    isUnavailable && "Unavailable",
    !!dueAt && `Reminder ${formatDue(dueAt)}`,
    details,
  ])
  return (
    <Row
      role="checkbox"
      aria-checked={isTicked}
      title={titleOf(line, name)}
      value={amount}
      subtitle={subtitle}
      subtitleLines={3}
      tone={line.status === "open" ? "text" : "muted"}
      subtitleTone={isUnavailable ? "attention" : "muted"}
      isStruck={isTicked}
      leading={<CheckMark isChecked={isTicked} />}
      onPress={() => report(setTicked(id, !isTicked))}
      onLongPress={() => markUnavailable(line)}
      actions={
        <IconButton
          icon="more-vert"
          label={`Options for ${name}`}
          onPress={() => openLineMenu(line, name)}
        />
      }
    />
  )
})
