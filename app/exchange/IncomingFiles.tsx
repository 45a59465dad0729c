export function IncomingFiles() {
  return null
}
