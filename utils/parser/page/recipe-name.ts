import { LIMITS } from "@/constants/limits"
import { hostOf, isWebAddress, pathOf } from "@/utils/browser/address"
import { searchKey, tidyName } from "@/utils/text/names"
import { hasLetter, LETTERS } from "../tokens/letters"

const SIGNS = new RegExp(`[^${LETTERS}\\d]`, "gu")
const SEPARATOR = /( ?[|•·»｜] ?| (?:[-–—]|::) )/

const lettersOf = (text: string) =>
  searchKey(text.replace(/&/g, "and")).replace(SIGNS, "")

/** "The Soup Pot" names www.souppot.example, and so does "SoupPot.example". */
function namesSite(part: string, host: string) {
  const letters = lettersOf(part).replace(/^the/, "")
  const labels = host
    .split(".")
    .map((label) => lettersOf(label).replace(/^the/, ""))
  return labels.some((_, from) =>
    labels.some((__, to) => labels.slice(from, to + 1).join("") === letters)
  )
}

function fromTitle(title: string, host: string) {
  // Parts are at the even places, with their separators between them.
  let pieces = title.split(SEPARATOR)
  if (namesSite(pieces[0] ?? "", host)) pieces = pieces.slice(2)
  else if (pieces.length > 1) pieces = pieces.slice(0, -2)
  // A dash may belong to the name, but what follows a bar is a section of the site.
  return pieces.join("").split(/[|｜]/)[0]?.trim() ?? ""
}

function decoded(text: string) {
  try {
    return decodeURIComponent(text)
  } catch {
    return text
  }
}

function fromPath(path: string) {
  const words = path
    .split("/")
    .map((part) =>
      decoded(part)
        .replace(/\.(?:s?html?|php|aspx?)$/i, "")
        .split(/[-_+\s]+/)
        .filter((word) => word && !/\d{4}/.test(word))
        .join(" ")
    )
    .findLast(
      (part) => hasLetter(part) && !/^(?:index|print|amp|recipes?)$/i.test(part)
    )
  return words ? words.charAt(0).toUpperCase() + words.slice(1) : ""
}

/** The page's title less the site's name, or failing that the end of its address. */
export function recipeNameOf({ url, title }: { url: string; title: string }) {
  const host = hostOf(url)
  const tidy = tidyName(title.slice(0, LIMITS.addressLength))
  // A web view gives the address as the title of a page that has none.
  const isAddress =
    isWebAddress(tidy) || (!tidy.includes(" ") && tidy.includes(host))
  const name = (!isAddress && fromTitle(tidy, host)) || fromPath(pathOf(url))
  return tidyName(name.slice(0, LIMITS.nameLength))
}
