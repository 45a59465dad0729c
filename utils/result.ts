import type { Result } from "@/types/result"

export const succeed = <T>(value: T): Result<T> => ({ ok: true, value })

export const fail = (message: string, field?: string): Result<never> => ({
  ok: false,
  problem: { message, field },
})
