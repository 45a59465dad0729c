/** "Sat 9 Jan" in the phone's own style, with the year when it is not this one. */
export function formatDay(time: number) {
  const date = new Date(time)
  const isThisYear = date.getFullYear() === new Date().getFullYear()
  return date.toLocaleDateString(undefined, {
    weekday: "short",
    day: "numeric",
    month: "short",
    ...(!isThisYear && { year: "numeric" }),
  })
}

export const formatClock = (time: number) =>
  new Date(time).toLocaleTimeString(undefined, {
    hour: "numeric",
    minute: "2-digit",
  })

/** "Sat 9 Jan, 17:00". Never "today", which would go stale on screen. */
export const formatDue = (dueAt: number) =>
  `${formatDay(dueAt)}, ${formatClock(dueAt)}`
