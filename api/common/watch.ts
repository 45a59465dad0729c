import { onCommit } from "@/database/connection"
import type { TableName } from "@/database/table"

export type { TableName }

/** Calls back after each commit that wrote to one of the tables. */
export const watchTables = (
  tables: readonly TableName[],
  listener: () => void
) =>
  onCommit((changes) => {
    if (tables.some((table) => changes.has(table))) listener()
  })
