import { File } from "expo-file-system"

// iOS copies a file that another app hands over to here, and never removes it.
const IN_INBOX = /^file:.*\/Documents\/Inbox\/[^/]+$/

/** The file's text, or null without reading it if it is over `maxBytes`. */
export async function readDocument(uri: string, maxBytes: number) {
  const file = new File(uri)
  try {
    return file.size > maxBytes ? null : await file.text()
  } finally {
    if (IN_INBOX.test(uri) && file.exists) file.delete()
  }
}
