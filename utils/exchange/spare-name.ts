import { LIMITS } from "@/constants/limits"

/** The first of "name (tag)", "name (tag 2)" and so on that is not taken. */
export function spareName(
  name: string,
  tag: string,
  isTaken: (name: string) => unknown
) {
  for (let attempt = 1; ; attempt++) {
    const number = attempt > 1 ? ` ${attempt}` : ""
    const suffix = ` (${tag.slice(0, LIMITS.nameLength / 2)}${number})`
    const candidate = name.slice(0, LIMITS.nameLength - suffix.length) + suffix
    if (!isTaken(candidate)) return candidate
  }
}
