import { Buffer } from "node:buffer"
import * as picker from "expo-document-picker"
import { disk } from "expo-file-system"
import { Platform } from "react-native"
import { pickDocument } from "../pick-document"
import { readDocument } from "../read-document"
import { sendFile } from "../share"

beforeEach(disk.erase)
afterEach(() => jest.restoreAllMocks())

async function textOf(uri, maxBytes = Infinity) {
  const bytes = await readDocument(uri, maxBytes)
  return bytes && Buffer.from(bytes).toString()
}

test.each([
  ["ios", "file:///cache/a"],
  ["android", "content://downloads/document/1"],
])(
  "on %s a file of any type is picked and read, or the picker dismissed",
  async (os, uri) => {
    jest.replaceProperty(Platform, "OS", os)
    const pick = jest.spyOn(picker, "getDocumentAsync")
    disk.put(uri, "abc")
    picker.documentsToPick.push(uri)
    expect(await textOf(await pickDocument())).toBe("abc")
    expect(pick.mock.lastCall[0].type).toBe("*/*")
    expect(await pickDocument()).toBeUndefined()
  }
)

test("reading removes only the copy that iOS made", async () => {
  const [copy, original] = [
    "file:///app/Documents/Inbox/a.json",
    "content://mail/1",
  ]
  disk.put(copy, "abc")
  disk.put(original, "abc")
  expect([await textOf(copy, 3), await textOf(original, 2)]).toEqual([
    "abc",
    null,
  ])
  expect(disk.uris()).toEqual([original])
})

const large = () => "Äpfel, ".repeat(5_500_001)

test("a file too large for Android's heap is written and read whole", async () => {
  const text = large()
  await sendFile("Large.json", text)
  disk.put("content://mail/1", text)
  const uris = ["file:///cache/Large.json", "content://mail/1"]
  for (const uri of uris) expect((await textOf(uri)) === text).toBe(true)
  expect(disk.uris()).toEqual(uris)
})

test("a piped attachment is read, and a large one is not taken for empty", async () => {
  disk.put("content://pipe/1", "abc")
  expect(await textOf("content://pipe/1")).toBe("abc")
  disk.put("content://pipe/2", large())
  await expect(textOf("content://pipe/2")).rejects.toThrow("The copy is empty")
})
