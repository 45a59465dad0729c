import {
  read,
  transact,
  type Reader,
  type Transaction,
} from "@/database/connection"
import type { Problem, Result } from "@/types/result"
import { logError } from "@/utils/log-error"
import { fail, succeed } from "@/utils/result"

export const NOT_SAVED =
  "Couldn't save, so nothing was changed. Check that the phone has free space, then try again."
const NOT_READ = "Couldn't read your data. Try again."

class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message)
  }
}

/** Ends the action around it, undoing its writes, with a message for the user. */
export function refuse(message: string, field?: string): never {
  throw new Refusal({ message, field })
}

/** The value, or a refusal with the result's problem. */
export const unwrap = <T>(result: Result<T>) =>
  result.ok
    ? result.value
    : refuse(result.problem.message, result.problem.field)

/** Where exceptions become results. `message` is shown for an unexpected one. */
export async function attempt<T>(
  message: string,
  work: () => Promise<T>
): Promise<Result<T>> {
  try {
    return succeed(await work())
  } catch (error) {
    if (error instanceof Refusal) return { ok: false, problem: error.problem }
    logError(error)
    return fail(message)
  }
}

/** One user action: one transaction. Never call another action inside it. */
export const change = <T>(work: (tx: Transaction) => Promise<T>) =>
  attempt(NOT_SAVED, () => transact(work))

export const query = <T>(work: (db: Reader) => Promise<T>) =>
  attempt(NOT_READ, () => read(work))
