// What follows a tap on "Use as ingredients" or "Use as instructions".
import { string } from "yup"
import { getCatalog } from "@/api/catalog/catalog-state"
import { readClipboard } from "@/api/device/clipboard"
import { askText } from "@/components/sheets/ask-text"
import { showMenu } from "@/components/sheets/menu"
import { report } from "@/hooks/useToast"
import type { CapturePart, OpenPage } from "@/types/browser"
import {
  appendClip,
  describeClip,
  faultOf,
  isSameText,
  readClip,
  capturedText,
  withClip,
  type Clip,
} from "@/utils/browser/capture"
import { fail, succeed } from "@/utils/result"
import { keepCapture, textJustUsed, useCapture } from "./useCapture"

const NOTHING_COPIED =
  "Nothing was copied, or pasting wasn't allowed. Select the text on the page and copy it, or paste it here."

type Copy = { copied: string; clip: Clip }

const askForPaste = (part: CapturePart, message: string, initial = "") =>
  askText({
    title: `Paste the ${part}`,
    initial,
    input: {
      label: message,
      multiline: true,
      numberOfLines: 6,
      onSubmitEditing: undefined,
    },
    rule: string().trim().required(`Paste or type the ${part}.`),
    submitLabel: "Use this text",
    async save(copied) {
      const clip = readClip(part, copied, getCatalog())
      if (!clip.ok) return clip
      const fault = faultOf(clip.value)
      return fault
        ? fail(fault, "value")
        : succeed({ copied, clip: clip.value })
    },
  })

async function obtain(part: CapturePart): Promise<Copy | undefined> {
  const copied = await readClipboard()
  const clip = readClip(part, copied, getCatalog())
  if (!clip.ok) return void report(clip)
  if (!copied.trim()) return askForPaste(part, NOTHING_COPIED)
  const fault = faultOf(clip.value)
  if (fault) return askForPaste(part, fault)
  if (!isSameText(copied, textJustUsed())) return { copied, clip: clip.value }
  const message = `This is the text that you just used. Copy the ${part} from the page, or paste them here.`
  return askForPaste(part, message, copied)
}

/** Takes the clipboard's text as one part of the recipe on `page`. */
export async function takeCopied(part: CapturePart, page: OpenPage | null) {
  const copy = await obtain(part)
  if (!copy) return
  const keep = (clip: Clip, isAppended = false) => {
    keepCapture(
      withClip(useCapture.getState(), clip, page, isAppended),
      copy.copied
    )
  }

  const earlier = readClip(
    part,
    capturedText(useCapture.getState(), part),
    getCatalog()
  )
  if (
    !earlier.ok ||
    !earlier.value.count ||
    isSameText(earlier.value.text, copy.clip.text)
  )
    return keep(copy.clip)
  await showMenu(`You have ${describeClip(earlier.value)} already`, [
    {
      label: `Append ${describeClip(copy.clip)}`,
      icon: "playlist-add",
      run() {
        const joined = appendClip(earlier.value, copy.clip, getCatalog())
        return joined.ok ? keep(joined.value, true) : report(joined)
      },
    },
    {
      label: `Replace with ${describeClip(copy.clip)}`,
      icon: "swap-horiz",
      run: () => keep(copy.clip),
    },
  ])
}
