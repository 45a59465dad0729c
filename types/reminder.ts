import type { Amount } from "./catalog"

export type Reminder = Amount & {
  id: string
  /** The plan that it was set from. */
  planId: string
  productId: string
  dueAt: number
  notificationId: string
  status: "scheduled" | "fired" | "cancelled"
  /** A newer plan cancelled it, and the user has not yet answered the prompt. */
  awaitsAnswer: boolean
}
