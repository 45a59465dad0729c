import { INKS } from "@/constants/text-styles"

const [PLAIN, ...COLOURED] = INKS

// Below this spread between its channels, a colour passes for black, grey or white.
const GREY_SPREAD = 40

function channelsOf(colour: string) {
  const hex = /^#(\w\w)(\w\w)(\w\w)$/.exec(
    colour.replace(/^#(\w)(\w)(\w)$/, "#$1$1$2$2$3$3")
  )
  if (hex) return hex.slice(1).map((pair) => parseInt(pair, 16))
  return /^rgba?\((\d+), ?(\d+), ?(\d+)/.exec(colour)?.slice(1).map(Number)
}

const hueOf = ([red = 0, green = 0, blue = 0]: number[] = []) =>
  Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue)

const HUES = COLOURED.map((ink) => ({ ink, hue: hueOf(channelsOf(ink.light)) }))

/** The ink closest to a CSS colour. Only inks are sure to be readable in both themes. */
export function nearestInk(colour: string) {
  const channels = channelsOf(colour)
  if (!channels || channels.some(Number.isNaN))
    return INKS.find(({ id }) => id && id === colour)
  if (Math.max(...channels) - Math.min(...channels) < GREY_SPREAD) return PLAIN
  const wanted = hueOf(channels)
  return HUES.reduce((best, next) =>
    Math.cos(next.hue - wanted) > Math.cos(best.hue - wanted) ? next : best
  ).ink
}
