/** Each key is a list of words that share the value. */
export type Table<T> = Record<string, T>
