import type { SizedAmount } from "./catalog"

export type Reminder = SizedAmount & {
  id: string
  /** The plan that it was set from. */
  planId: string
  /** The line that it follows, until that trip is finished. */
  lineId: string | null
  /** What it held at the last Finish. Its quantity is that, less what was bought since. */
  heldQty: number | null
  /** The trips that asked for it, in proportion. A share of null is for any amount. */
  heldFor: { tripId: string | null; share: number | null }[]
  productId: string
  note: string
  dueAt: number
  notificationId: string
  status: "scheduled" | "fired" | "cancelled"
  /** A newer plan cancelled it, and the user has not yet answered the prompt. */
  awaitsAnswer: boolean
  /** Cancelled because nothing is left to buy, and back if that is undone. */
  isResting: boolean
}
