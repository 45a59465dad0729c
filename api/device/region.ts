import { getLocales } from "expo-localization"

/** Such as "GB"; "" if the phone does not say. */
export const regionCode = () => getLocales()[0]?.regionCode ?? ""
