/** An expected failure, worded for the user. `field` names the input at fault. */
export type Problem = { message: string; field?: string }

export type Result<T = void> =
  { ok: true; value: T } | { ok: false; problem: Problem }
