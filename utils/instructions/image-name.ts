/** A bare file name, which can lead neither out of a folder nor to a server. */
export const isImageName = (name: string) =>
  /^\w[\w-]{0,99}\.(?:jpe?g|png)$/.test(name)

export const jpegDataUri = (base64: string) =>
  `data:image/jpeg;base64,${base64}`
