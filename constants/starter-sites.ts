export const STARTER_SITES: { host: string; parserKey: string }[] = []
