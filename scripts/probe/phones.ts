// Two phones, of which one runs at a time.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { disk } from "@/__mocks__/expo-file-system"
import { databaseFile } from "@/__mocks__/expo-sqlite"
import { unwrap } from "@/api/common/actions"
import { exportList } from "@/api/exchange/list-export"
import { importFile } from "@/api/exchange/import-service"
import { reviewFile } from "@/api/exchange/review-service"
import { relaunch } from "@/api/launch/launch"
import { NO_ANSWERS } from "@/utils/exchange/answers"

const ATTACHMENT = "content://mail/list"
const quietly = () => undefined

let otherPhone: Uint8Array | undefined

export async function newPhones() {
  otherPhone = undefined
  databaseFile.replace()
  await AsyncStorage.clear()
  unwrap(await relaunch())
}

export async function swapPhones() {
  const next = otherPhone
  otherPhone = databaseFile.read()
  databaseFile.replace(next)
  unwrap(await relaunch())
}

export async function sendList() {
  disk.put(ATTACHMENT, (await exportList()).json)
  await swapPhones()
  const review = unwrap(await reviewFile(ATTACHMENT, quietly))
  unwrap(await importFile(review, NO_ANSWERS, quietly))
}
