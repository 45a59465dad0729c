import { LIMITS } from "@/constants/limits"
import type { Result } from "@/types/result"
import { fail, succeed } from "@/utils/result"

const NOT_AN_ADDRESS =
  "That isn't a web address. Enter one such as example.com/soup."

// In "example.com:8080" the colon starts a port, not a scheme.
const SCHEME = /^[a-z][a-z\d+-]*:(?!\d+(?:[/?#]|$))/i
const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])(?:[:/?#]|$)/i
const DOMAIN = /^(?:[^.]+\.)+[^.\d][^.]+\.?$/
const NUMERIC_HOST = /^(?:\d+(?:\.\d+){3}|\[.+\]|localhost)$/

function urlOf(text: string) {
  try {
    return new URL(text)
  } catch {
    return null
  }
}

export const isWebAddress = (url: string) => /^https?:\/\//i.test(url)

/** Shared links often come with words or punctuation around them. */
function addressWithin(text: string) {
  const words = text.trim().split(/\s+/)
  if (words.length === 1) return words[0]?.replace(/^[<"](.*)[>"]$/, "$1")
  const links = words.filter(isWebAddress)
  return links.length === 1 && links[0] === words.at(-1) ? links[0] : undefined
}

/** Typed or pasted text as an http or https address. */
export function readAddress(typed: string): Result<string> {
  if (!typed.trim()) return fail("Enter a web address.")
  if (typed.length > LIMITS.addressLength)
    return fail(`Use at most ${LIMITS.addressLength} characters.`)
  const text = addressWithin(typed)
  if (!text) return fail(NOT_AN_ADDRESS)
  const hasScheme = SCHEME.test(text)
  if (hasScheme && !/^https?:/i.test(text))
    return fail("Only http and https addresses can be opened.")
  const scheme = LOOPBACK.test(text) ? "http://" : "https://"
  const url = urlOf(hasScheme ? text : scheme + text)
  if (!url || url.username || url.password) return fail(NOT_AN_ADDRESS)
  // The URL standard also reads "1.5" as a host, 1.0.0.5.
  const isHost = NUMERIC_HOST.test(url.hostname)
    ? text.toLowerCase().includes(url.hostname)
    : DOMAIN.test(url.hostname)
  return isHost ? succeed(url.href) : fail(NOT_AN_ADDRESS)
}

export const hostOf = (url: string) =>
  urlOf(url)?.hostname.replace(/\.$/, "") ?? ""

export const pathOf = (url: string) => urlOf(url)?.pathname ?? ""

/** A phone refuses to load plain http. */
export const secured = (url: string) => url.replace(/^http:/i, "https:")

const TRACKING = /^(?:utm_\w+|fbclid|gclid)=/

/** Equal for two addresses of one page. "#/soup" names a page, "#method" a place in one. */
export function pageKey(address: string) {
  const url = urlOf(address)
  if (!url) return address
  const query = url.search
    .slice(1)
    .split("&")
    .filter((pair) => !TRACKING.test(pair))
  const route = /^#[/!]/.test(url.hash) ? url.hash : ""
  return `${url.host}${url.pathname.replace(/\/$/, "")}?${query.join("&")}${route}`
}
