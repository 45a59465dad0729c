// Many sites write their JSON with a text template. This mends what that breaks.

// A quote ends a string only if JSON can go on from there; else it is an inch mark or a quotation.
const AFTER_STRING =
  /\s*(?:[:}\]]|,\s*(?:["{}[\],]|\/[/*]|(?:-?[\d.]+|null|true|false)\s*[,\]])|\/[/*]|$)/y
const ESCAPE = /\\(?:["\\/bfnrt]|u[\da-fA-F]{4})/y
const COMMENT = /\/\/.*|\/\*[^]*?(?:\*\/|$)|<!\[CDATA\[/y

function matchAt(pattern: RegExp, text: string, at: number) {
  pattern.lastIndex = at
  return pattern.exec(text)?.[0]
}

/** The string that opens at `start`, as valid JSON, and the index of its end. */
function mendString(text: string, start: number) {
  let json = '"'
  let at = start + 1
  for (; at < text.length; at++) {
    const char = text.charAt(at)
    if (char === '"' && matchAt(AFTER_STRING, text, at + 1) !== undefined) break
    if (char === "\\") {
      const escape = matchAt(ESCAPE, text, at)
      json += escape ?? ""
      at += (escape?.length ?? 1) - 1
    } else {
      json +=
        char === '"' || char < " " ? JSON.stringify(char).slice(1, -1) : char
    }
  }
  return { json: `${json}"`, end: at }
}

/** Each outermost object or array, less comments and stray commas. */
function mend(text: string) {
  const values: string[] = []
  let pieces: string[] = []
  let depth = 0
  for (let at = 0; at < text.length; at++) {
    const char = text.charAt(at)
    const comment = "/<".includes(char) && matchAt(COMMENT, text, at)
    if (comment) {
      at += comment.length - 1
    } else if ("{[".includes(char)) {
      depth++
      pieces.push(char)
    } else if (depth === 0 || !char.trim()) {
      continue
    } else if (char === '"') {
      const { json, end } = mendString(text, at)
      pieces.push(json)
      at = end
    } else if (",}]".includes(char)) {
      if (pieces.at(-1) === ":") pieces.push("null")
      if (pieces.at(-1) === ",") pieces.pop()
      if (char !== "," || pieces.at(-1) !== "[") pieces.push(char)
      if (char !== "," && --depth === 0) {
        values.push(pieces.join(""))
        pieces = []
      }
    } else {
      pieces.push(char)
    }
  }
  return values
}

function parseStrictly(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

/** The values in a block of JSON. What is beyond repair is undefined. */
export const parseLooseJson = (text: string) =>
  parseStrictly(text) ?? mend(text).map(parseStrictly)
