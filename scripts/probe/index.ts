// Runs the app's own functions on JSON lines, for scoring. See docs/measurements.md.
import { readFileSync } from "node:fs"

type Verb = { answer: (input: never) => unknown }

const VERBS = ["capture", "list", "page"]

async function main(name = "") {
  if (!VERBS.includes(name)) {
    throw new Error(`Usage: probe ${VERBS.join("|")} < input.jsonl`)
  }
  const verb: Verb = await import(`./${name}`)
  for (const line of readFileSync(0, "utf8").split("\n")) {
    if (!line.trim()) continue
    console.log(JSON.stringify(await verb.answer(JSON.parse(line) as never)))
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
