// Real services on real SQLite, without screens.
import AsyncStorage from "@react-native-async-storage/async-storage"
import { databaseFile, interceptStatements } from "expo-sqlite"
import { relaunch } from "@/api/launch/launch"
import { read } from "@/database/connection"

/** A result's value; a failure fails the test. */
export async function ok(action) {
  const result = await action
  if (!result.ok)
    throw new Error(`Expected success, got: ${result.problem.message}`)
  return result.value
}

/** Waits until the database has nothing left to do. */
export async function settled() {
  for (let round = 0; round < 3; round++) {
    await read(async () => undefined)
    await new Promise((resolve) => setImmediate(resolve))
  }
}

/** Launches a new install, or one that holds the given database file. */
export async function install(file?: Uint8Array) {
  interceptStatements()
  await settled()
  databaseFile.replace(file)
  await AsyncStorage.clear()
  await ok(relaunch())
}

/** Quits and launches again: only what was saved remains. */
export async function restart() {
  await settled()
  databaseFile.read()
  await ok(relaunch())
}

/** Every row of every table. */
export const dumpDatabase = () =>
  read(async (db) => {
    const dump = {}
    for (const { name } of await db.all(
      "SELECT name FROM sqlite_schema WHERE type = 'table'"
    )) {
      dump[name] = await db.all(`SELECT * FROM ${name} ORDER BY id`)
    }
    return dump
  })

/** Makes the nth write from now fail (a COMMIT counts). Returns whether it has. */
export function failWrite(nth = 1) {
  let seen = 0
  jest.spyOn(console, "warn").mockImplementation(() => undefined)
  interceptStatements((sql) => {
    if (/^(INSERT|DELETE|COMMIT)/.test(sql) && ++seen === nth)
      throw new Error("database or disk is full")
  })
  return () => seen >= nth
}
