import { disk, File } from "expo-file-system"
import * as print from "expo-print"
import { receivedPayloads, sharedFiles } from "expo-sharing"
import { Linking, Platform, Share } from "react-native"
import { watchIncomingFiles } from "../incoming-files"
import { printHtml } from "../print"
import { sendFile, sendText } from "../share"

beforeEach(disk.erase)
afterEach(() => jest.restoreAllMocks())

test("a dismissed print dialog is no failure", async () => {
  const printAsync = jest.spyOn(print, "printAsync")
  printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" })
  await printHtml("<p>")
  expect(printAsync).toHaveBeenCalledWith({ html: "<p>" })
  printAsync.mockRejectedValueOnce(new Error("No printer"))
  await expect(printHtml("<p>")).rejects.toThrow("No printer")
})

test("text and files go to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({})
  await sendText("Soup", "Stir")
  expect(share).toHaveBeenCalledWith(
    { title: "Soup", message: "Stir" },
    { subject: "Soup" }
  )
  await sendFile("Soup.json", "{}")
  const url = "file:///cache/Soup.json"
  expect(sharedFiles).toMatchObject([
    { url, mimeType: "application/json", UTI: "public.json" },
  ])
  expect(await new File(url).text()).toBe("{}")
})

async function filesFrom(os, launchUrl, laterUrls) {
  jest.replaceProperty(Platform, "OS", os)
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(launchUrl)
  const listen = jest
    .spyOn(Linking, "addEventListener")
    .mockReturnValue({ remove() {} })
  const files = []
  const stop = watchIncomingFiles((uri) => files.push(uri))
  await new Promise(setImmediate)
  for (const url of laterUrls) listen.mock.lastCall[1]({ url })
  stop()
  return files
}

test("Android takes a shared file once, and tapped attachments", async () => {
  receivedPayloads.push({ value: "content://chat/1", shareType: "file" })
  const later = [
    "app://expo-sharing",
    "app://list",
    "file:///data/a",
    "content://mail/2",
  ]
  expect(await filesFrom("android", "app://expo-sharing", later)).toEqual([
    "content://chat/1",
    "content://mail/2",
  ])
})

test("iOS takes file addresses only", async () => {
  const later = ["app://list", "app://expo-sharing", "file:///b.json"]
  expect(await filesFrom("ios", "file:///a.json", later)).toEqual([
    "file:///a.json",
    "file:///b.json",
  ])
})
