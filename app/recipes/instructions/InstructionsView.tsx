import { useEffect, useMemo, useState } from "react"
import { StyleSheet, Text, View, type TextStyle } from "react-native"
import { loadFont } from "@/api/device/fonts"
import type { Font } from "@/constants/text-styles"
import type { Block, Format, Run } from "@/types/instructions"
import {
  fontsNeeded,
  LINE_HEIGHT,
  PARAGRAPH_GAP,
} from "@/utils/instructions/looks"
import { readBlocks } from "@/utils/instructions/read-blocks"
import { logError } from "@/utils/log-error"
import { StoredImage } from "./StoredImage"
import { useTextLook } from "./useTextLook"

/** The fonts that are ready. Text shows in the system's until its own is. */
function useFontsFor(blocks: Block[], defaultFont: Font) {
  const [ready, setReady] = useState<Font[]>([])
  useEffect(() => {
    for (const font of fontsNeeded(blocks, defaultFont)) {
      loadFont(font).then(
        () =>
          setReady((fonts) =>
            fonts.includes(font) ? fonts : [...fonts, font]
          ),
        logError
      )
    }
  }, [blocks, defaultFont])
  return ready
}

/** Draws native text and images, so nothing in the HTML can run or fetch. */
export function InstructionsView({ html }: { html: string }) {
  const { look, shade } = useTextLook()
  const blocks = useMemo(() => readBlocks(html), [html])
  const ready = useFontsFor(blocks, look.font)

  const styleOf = ({
    font = look.font,
    size = look.size,
    ink = look.ink,
    bold,
    italic,
  }: Format): TextStyle => ({
    fontFamily: ready.includes(font) ? font.family : undefined,
    fontSize: size.id,
    color: ink[shade],
    fontWeight: bold ? "700" : undefined,
    fontStyle: italic ? "italic" : undefined,
  })

  function lineHeightOf(runs: Run[]) {
    const largest = runs.reduce(
      (most, { format }) => Math.max(most, (format.size ?? look.size).id),
      0
    )
    return LINE_HEIGHT * (largest || look.size.id)
  }

  return (
    <View style={styles.blocks}>
      {blocks.map((block, at) =>
        "image" in block ? (
          <StoredImage key={at} name={block.image} label="Photo" />
        ) : (
          <Text
            key={at}
            selectable
            style={{ lineHeight: lineHeightOf(block.runs) }}
          >
            {block.runs.length === 0 && "\u00a0"}
            {block.runs.map(({ text, format }, index) => (
              <Text key={index} style={styleOf(format)}>
                {text}
              </Text>
            ))}
          </Text>
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({ blocks: { gap: PARAGRAPH_GAP } })
