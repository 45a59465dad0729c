// expo-localization loads number and currency formats to say the same.
export const regionCode = () => new Intl.Locale(navigator.language).region ?? ""
