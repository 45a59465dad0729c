export const LIMITS = {
  nameLength: 200,
  addressLength: 2000,
  pasteLength: 100_000,
  pasteRows: 500,
  pageDataLength: 500_000,
  fileBytes: 100_000_000,
  minServings: 1,
  maxServings: 50,
  quantity: 1_000_000,
} as const
