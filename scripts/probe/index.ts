// Runs the app's own functions on JSON lines, for scoring. See docs/measurements.md.
import { readFileSync } from "node:fs"
import { attempt } from "@/api/common/actions"

type Verb = { answer: (input: never) => unknown }

const VERBS = ["capture", "list", "trip", "page"]

async function main(name = "") {
  if (!VERBS.includes(name)) {
    throw new Error(`Usage: probe ${VERBS.join("|")} < input.jsonl`)
  }
  const verb: Verb = await import(`./${name}`)
  for (const line of readFileSync(0, "utf8").split("\n")) {
    if (!line.trim()) continue
    const input = JSON.parse(line) as never
    const result = await attempt("It failed.", async () => verb.answer(input))
    // One refused input must not cost the answers to the others.
    console.log(
      JSON.stringify(
        result.ok
          ? result.value
          : { rows: [], lines: [], questions: 0, error: result.problem.message }
      )
    )
  }
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
