// A photo's address gives its size, as in "4000x3000.heic". The saved file is a
// JPEG's first bytes, then what was asked for: "jpeg 1024x768 at 0.6".
import { Buffer } from "node:buffer"

export const SaveFormat = { JPEG: "jpeg", PNG: "png" }

const JPEG_START = "\xff\xd8\xff"
const release = () => undefined

const imageOf = (width: number, height: number) => ({
  width,
  height,
  release,
  async saveAsync({ format, compress }: { format: string; compress: number }) {
    const content = `${JPEG_START}${format} ${width}x${height} at ${compress}`
    return {
      width,
      height,
      base64: Buffer.from(content, "latin1").toString("base64"),
    }
  },
})

function manipulate(uri: string) {
  let [width = 0, height = 0] =
    /(\d+)x(\d+)/.exec(uri)?.slice(1).map(Number) ?? []
  const context = {
    release,
    resize(size: { width: number }) {
      height = Math.round((height * size.width) / width)
      width = size.width
      return context
    },
    async renderAsync() {
      if (!width) throw new Error(`Could not load the image: ${uri}`)
      return imageOf(width, height)
    },
  }
  return context
}

export const ImageManipulator = { manipulate }
