// What follows a tap on "Use as ingredients" or "Use as instructions".
import { string } from "yup"
import { getCatalog } from "@/api/catalog/catalog-state"
import { readClipboard } from "@/api/device/clipboard"
import { askText } from "@/components/sheets/ask-text"
import { showMenu } from "@/components/sheets/menu"
import { report, showToast } from "@/hooks/useToast"
import type { CapturePart, OpenPage } from "@/types/browser"
import type { Copy } from "@/types/capture"
import {
  describeClip,
  faultOf,
  isEmptyClip,
  isSameClip,
  readClip,
  withClip,
  withClipAppended,
  type Clip,
} from "@/utils/browser/capture"
import { plainTextOf } from "@/utils/parser/parse-paste"
import { fail, succeed } from "@/utils/result"
import { keepCapture, useCapture, wasJustUsed } from "./useCapture"

const NOTHING_COPIED =
  "Nothing was copied, or pasting wasn't allowed. Select the text on the page and copy it, or paste it here."

type Taken = { copy: Copy; clip: Clip }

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
    async save(text) {
      const copy = { text }
      const clip = readClip(part, copy, getCatalog())
      if (!clip.ok) return clip
      const fault = faultOf(copy, clip.value)
      return fault ? fail(fault, "value") : succeed({ copy, clip: clip.value })
    },
  })

/** The user forgot to copy, unless it is a whole recipe, which serves both buttons. */
function isLeftOver({ copy, clip }: Taken) {
  const capture = useCapture.getState()
  const isWhole = clip.paste.rows.length > 0 && clip.paste.steps.length > 0
  const belongs =
    capture && (isWhole || isSameClip(clip, { ...clip, paste: capture }))
  return wasJustUsed(copy) && !belongs
}

async function obtain(part: CapturePart): Promise<Taken | undefined> {
  const copy = await readClipboard().catch((): Copy => ({ text: "" }))
  if (!copy.html && !copy.text.trim()) return askForPaste(part, NOTHING_COPIED)
  const clip = readClip(part, copy, getCatalog())
  if (!clip.ok) return void report(clip)
  const fault = faultOf(copy, clip.value)
  if (fault) return askForPaste(part, fault)
  const taken = { copy, clip: clip.value }
  if (!isLeftOver(taken)) return taken
  const message = `This is the text that you just used. Copy the ${part} from the page, or paste them here.`
  return askForPaste(part, message, plainTextOf(copy))
}

/** Takes what is on the clipboard as one part of the recipe on `page`. */
export async function takeCopied(part: CapturePart, page: OpenPage | null) {
  const taken = await obtain(part)
  if (!taken) return
  const { copy, clip } = taken
  const capture = useCapture.getState()
  const replace = () => keepCapture(withClip(capture, clip, page), copy)
  if (!capture) return replace()

  const earlier = { part, paste: capture }
  if (isEmptyClip(earlier)) return replace()
  if (isSameClip(earlier, clip)) {
    replace()
    return showToast(`These are the ${part} that you have already`)
  }
  await showMenu(`You have ${describeClip(earlier)} already`, [
    {
      label: `Append ${describeClip(clip)}`,
      icon: "playlist-add",
      run() {
        const joined = withClipAppended(capture, clip)
        return joined.ok ? keepCapture(joined.value, copy) : report(joined)
      },
    },
    {
      label: `Replace with ${describeClip(clip)}`,
      icon: "swap-horiz",
      run: replace,
    },
  ])
}
