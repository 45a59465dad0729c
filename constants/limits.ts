export const LIMITS = {
  nameLength: 200,
  addressLength: 2000,
  typedLength: 2000,
  /** Of a recipe's ingredients, and of its method. */
  pasteLength: 100_000,
  /** Of a whole page with its readers' comments. */
  copyLength: 1_000_000,
  copyLines: 20_000,
  /** A browser writes every element's styles into a copy. */
  htmlLength: 10_000_000,
  pasteRows: 500,
  pageDataLength: 500_000,
  fileBytes: 100_000_000,
  minServings: 1,
  maxServings: 50,
  quantity: 1_000_000,
} as const
