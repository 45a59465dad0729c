import { useState } from "react"
import { newId } from "@/api/common/ids"
import type { RecognisedRecipe } from "@/types/browser"
import type { Site } from "@/types/site"
import { pageKey } from "@/utils/browser/address"
import { blocksIn, pageScript } from "@/utils/recognition/page-script"
import { recognise, siteAt } from "@/utils/recognition/recognise"

type Reading = { key: string; recipe: RecognisedRecipe | null }

/** Reads the page at `url` by itself, if it is on a supported site whose switch is on. */
export function useRecognition(url: string, sites: readonly Site[]) {
  const [token] = useState(newId)
  const [reading, setReading] = useState<Reading>()
  const [declinedKey, setDeclinedKey] = useState<string>()
  const key = pageKey(url)
  const site = siteAt(url, sites)
  const parserKey = site?.autoRecognise ? site.parserKey : null
  const current = parserKey && reading?.key === key ? reading : undefined

  function onMessage(data: string) {
    if (!parserKey) return
    const blocks = blocksIn(data, token, url)
    if (blocks) setReading({ key, recipe: recognise(parserKey, blocks) })
  }

  return {
    script: parserKey ? pageScript(token) : null,
    onMessage,
    recipe: declinedKey === key ? null : (current?.recipe ?? null),
    hasFailed: current?.recipe === null,
    /** The user would rather copy from this page. */
    decline: () => setDeclinedKey(key),
  }
}
