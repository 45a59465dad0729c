/** An expected failure, worded for the user. */
export type Problem = {
  message: string
  /** The input at fault. */
  field?: string
  /** Why, where one message stands for several faults. */
  cause?: string
}

export type Result<T = void> =
  { ok: true; value: T } | { ok: false; problem: Problem }
