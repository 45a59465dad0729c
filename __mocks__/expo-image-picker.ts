type Picker = {
  /** What the user picks next; null cancels. See the manipulator's stand-in for its form. */
  photo: string | null
  allowsCamera: boolean
  permissionRequests: number
}

/** The user's side of the picker, for tests. */
export const picker: Picker = {
  photo: "file:///photos/4000x3000.heic",
  allowsCamera: true,
  permissionRequests: 0,
}

export async function requestCameraPermissionsAsync() {
  picker.permissionRequests++
  return { granted: picker.allowsCamera }
}

export const launchImageLibraryAsync = async () =>
  picker.photo
    ? { canceled: false, assets: [{ uri: picker.photo }] }
    : { canceled: true, assets: null }

export async function launchCameraAsync() {
  if (!picker.allowsCamera) throw new Error("Missing camera permission")
  return launchImageLibraryAsync()
}
