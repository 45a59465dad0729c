import { useEffect } from "react"
import { watchIncomingFiles } from "@/api/device/incoming-files"
import { showImport } from "./share-actions"

/** Opens Cookbook Import for a file that another app hands over. */
export function IncomingFiles() {
  useEffect(() => watchIncomingFiles(showImport), [])
  return null
}
