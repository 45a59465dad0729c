const light = {
  page: "#f6f9fb",
  sheet: "#ffffff",
  band: "#e4e9ed",
  text: "#0e171e",
  muted: "#515960",
  divider: "#d9dfe3",
  outline: "#828b93",
  accent: "#026fd7",
  onAccent: "#ffffff",
  attention: "#8a4b00",
  attentionWash: "#fff7e8",
  danger: "#b71824",
  pressed: "rgba(14, 23, 30, 0.08)",
  scrim: "rgba(0, 0, 0, 0.45)",
}

export type Theme = typeof light

const dark: Theme = {
  page: "#0a0e11",
  sheet: "#171d22",
  band: "#232a30",
  text: "#eceff2",
  muted: "#999fa6",
  divider: "#33393f",
  outline: "#6b737b",
  accent: "#70adfb",
  onAccent: "#06090d",
  attention: "#f0b45e",
  attentionWash: "#2a2112",
  danger: "#fd736d",
  pressed: "rgba(236, 239, 242, 0.12)",
  scrim: light.scrim,
}

export const THEMES = { light, dark }

/** The colours that text and icons come in. */
export type Tone =
  "text" | "muted" | "accent" | "onAccent" | "attention" | "danger" | "page"

export const SIZES = {
  gutter: 18,
  gap: 12,
  row: 57,
  target: 44,
  fab: 55,
  fabInset: 24,
  buttonRadius: 10,
  inputRadius: 8,
  sheetRadius: 20,
} as const
