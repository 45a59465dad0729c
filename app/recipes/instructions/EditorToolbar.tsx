import { useState } from "react"
import { StyleSheet, View } from "react-native"
import type { PhotoOrigin } from "@/api/device/photos"
import { Chip } from "@/components/Chip"
import type { IconName } from "@/components/Icon"
import { IconButton } from "@/components/IconButton"
import {
  FONTS,
  INKS,
  TEXT_SIZES,
  type Font,
  type Ink,
  type TextSize,
} from "@/constants/text-styles"
import { PHOTO_ORIGINS } from "./useFormPhotos"

type Props = {
  onFont: (font: Font) => void
  onSize: (size: TextSize) => void
  onInk: (ink: Ink) => void
  onPhoto: (origin: PhotoOrigin) => Promise<void>
}

type Tool = {
  label: string
  icon: IconName
  choices: { name: string; run: () => unknown }[]
}

const choicesOf = <T extends { name: string }>(
  options: readonly T[],
  choose: (option: T) => unknown
) => options.map((option) => ({ name: option.name, run: () => choose(option) }))

/** Choices open in place: a sheet would close the keyboard and hide the selection. */
export function EditorToolbar({ onFont, onSize, onInk, onPhoto }: Props) {
  const [openLabel, setOpenLabel] = useState<string>()
  const tools: Tool[] = [
    { label: "Font", icon: "font-download", choices: choicesOf(FONTS, onFont) },
    {
      label: "Text size",
      icon: "format-size",
      choices: choicesOf(TEXT_SIZES, onSize),
    },
    { label: "Text colour", icon: "palette", choices: choicesOf(INKS, onInk) },
    {
      label: "Insert image",
      icon: "image",
      choices: choicesOf(PHOTO_ORIGINS, ({ origin }) => onPhoto(origin)),
    },
  ]
  const open = tools.find(({ label }) => label === openLabel)
  return (
    <View>
      <View style={styles.row}>
        {tools.map((tool) => (
          <IconButton
            key={tool.label}
            icon={tool.icon}
            label={tool.label}
            tone={tool === open ? "accent" : "text"}
            aria-expanded={tool === open}
            onPress={() => setOpenLabel(tool === open ? undefined : tool.label)}
          />
        ))}
      </View>
      <View style={styles.row}>
        {open?.choices.map(({ name, run }) => (
          <Chip
            key={name}
            label={name}
            onPress={() => {
              setOpenLabel(undefined)
              return run()
            }}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 8,
    paddingHorizontal: 6,
  },
})
