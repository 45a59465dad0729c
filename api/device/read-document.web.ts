/** `uri` is the picker's blob: address, so nothing goes over the network. */
export async function readDocument(uri: string, maxBytes: number) {
  const file = await (await fetch(uri)).blob()
  return file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer())
}
