export const locale = { regionCode: "US" }

export const getLocales = () => [locale]
