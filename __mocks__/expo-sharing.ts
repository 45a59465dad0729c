import type { SharePayload, SharingOptions } from "expo-sharing"

/** Every file offered in the share sheet, for tests. */
export const sharedFiles: (SharingOptions & { url: string })[] = []

/** What another app has shared with this one. Tests add to it. */
export const receivedPayloads: SharePayload[] = []

export async function shareAsync(url: string, options: SharingOptions = {}) {
  if (!url.startsWith("file://"))
    throw new Error("Only local file URLs are supported")
  sharedFiles.push({ url, ...options })
}

export const getSharedPayloads = () => [...receivedPayloads]

export const clearSharedPayloads = () => void receivedPayloads.splice(0)
