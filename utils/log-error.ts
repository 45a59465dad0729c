/** Where every unexpected error goes. Nothing leaves the phone. */
export function logError(error: unknown) {
  // eslint-disable-next-line no-console
  console.warn(error)
}
