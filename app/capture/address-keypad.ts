/** Spread on a field for a web address. */
export const ADDRESS_KEYPAD = {
  placeholder: "example.com",
  inputMode: "url",
  autoCapitalize: "none",
  autoCorrect: false,
} as const
