import type { PrintOptions } from "expo-print"

/** Every job sent to the print dialog, for tests. */
export const printJobs: PrintOptions[] = []

export const printAsync = async (options: PrintOptions) =>
  void printJobs.push(options)
