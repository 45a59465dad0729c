import { AtkinsonHyperlegible_400Regular } from "@expo-google-fonts/atkinson-hyperlegible/400Regular"
import { Caveat_400Regular } from "@expo-google-fonts/caveat/400Regular"
import { Lora_400Regular } from "@expo-google-fonts/lora/400Regular"
import { loadAsync } from "expo-font"
import type { BundledFont } from "@/constants/text-styles"

export const FONT_FILES: Record<BundledFont["id"], number> = {
  lora: Lora_400Regular,
  atkinson: AtkinsonHyperlegible_400Regular,
  caveat: Caveat_400Regular,
}

export const loadFont = ({ id, family }: BundledFont) =>
  loadAsync(family, FONT_FILES[id])
