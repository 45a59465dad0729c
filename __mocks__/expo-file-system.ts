// File, Directory and Paths in memory. They throw where the real ones do.
import { Buffer } from "node:buffer"

type Part = string | { uri: string }
type CreateOptions = {
  intermediates?: boolean
  overwrite?: boolean
  idempotent?: boolean
}

const DOCUMENTS = "file:///documents"
const CACHE = "file:///cache"

// An estimate of what Android's Java heap can take in one call.
const HEAP_BYTES = 40_000_000

export const FileMode = { ReadOnly: "r", WriteOnly: "w" }

function throughHeap(bytes: Buffer) {
  if (bytes.length > HEAP_BYTES) throw new Error("OutOfMemoryError")
  return bytes
}

const files = new Map<string, Buffer>()
const folders = new Set([DOCUMENTS, CACHE])
let beforeWrite: ((uri: string) => void) | undefined

const parentOf = (path: string) => path.slice(0, path.lastIndexOf("/"))

abstract class Item {
  protected path: string

  constructor(...parts: Part[]) {
    this.path = parts
      .map((part) =>
        (typeof part === "string" ? part : part.uri).replace(/\/$/, "")
      )
      .join("/")
  }

  get name() {
    return this.path.slice(this.path.lastIndexOf("/") + 1)
  }

  get parentDirectory() {
    return new Directory(parentOf(this.path))
  }

  protected needParent({ intermediates }: CreateOptions = {}) {
    if (this.parentDirectory.exists) return
    if (!intermediates) throw new Error(`No folder for ${this.path}`)
    this.parentDirectory.create({ intermediates })
  }
}

export class Directory extends Item {
  get uri() {
    return `${this.path}/`
  }

  get exists() {
    return folders.has(this.path)
  }

  create(options: CreateOptions = {}) {
    if (this.exists && options.overwrite) this.delete()
    if (this.exists && !options.idempotent)
      throw new Error(`${this.path} already exists`)
    this.needParent(options)
    folders.add(this.path)
  }

  list(): (Directory | File)[] {
    if (!this.exists) throw new Error(`${this.path} does not exist`)
    const isChild = (path: string) => parentOf(path) === this.path
    return [
      ...[...folders].filter(isChild).map((path) => new Directory(path)),
      ...[...files.keys()].filter(isChild).map((path) => new File(path)),
    ]
  }

  delete() {
    for (const child of this.list()) child.delete()
    folders.delete(this.path)
  }
}

export class File extends Item {
  get uri() {
    return this.path
  }

  get exists() {
    return files.has(this.path)
  }

  get size() {
    return files.get(this.path)?.length ?? 0
  }

  private content() {
    const content = files.get(this.path)
    if (!content) throw new Error(`${this.path} does not exist`)
    return content
  }

  create(options: CreateOptions = {}) {
    if (this.exists && !options.overwrite)
      throw new Error(`${this.path} already exists`)
    this.needParent(options)
    files.set(this.path, Buffer.alloc(0))
  }

  write(
    content: string | Uint8Array,
    options: { encoding?: "utf8" | "base64"; append?: boolean } = {}
  ) {
    this.needParent()
    beforeWrite?.(this.path)
    const bytes =
      typeof content === "string"
        ? throughHeap(Buffer.from(content, options.encoding))
        : Buffer.from(content)
    files.set(
      this.path,
      options.append && this.exists
        ? Buffer.concat([this.content(), bytes])
        : bytes
    )
  }

  text = async () => throughHeap(this.content()).toString()
  base64 = async () => throughHeap(this.content()).toString("base64")
  bytes = async () => new Uint8Array(throughHeap(this.content()))

  open(mode: string) {
    if (this.path.startsWith("content:"))
      throw new Error(`File handle is not supported for ${this.path}`)
    const content = this.content()
    let offset = 0
    return {
      readBytes: (length: number) => {
        if (mode !== FileMode.ReadOnly) throw new Error("Cannot read")
        return throughHeap(content.subarray(offset, (offset += length)))
      },
      writeBytes: (bytes: Uint8Array) => {
        if (mode !== FileMode.WriteOnly) throw new Error("Cannot write")
        this.write(throughHeap(Buffer.from(bytes)), { append: true })
      },
      close: () => void (mode = "closed"),
    }
  }

  async copy(destination: Directory | File, options?: CreateOptions) {
    const target =
      destination instanceof File
        ? destination
        : new File(destination, this.name)
    const content = this.content()
    target.create(options)
    // Android takes a pipe's length for 0, and copies that much.
    if (!this.path.startsWith("content://pipe/")) target.write(content)
  }

  delete() {
    this.content()
    files.delete(this.path)
  }
}

export const Paths = {
  document: new Directory(DOCUMENTS),
  cache: new Directory(CACHE),
}

/** The phone's storage, for tests. */
export const disk = {
  /** Puts a file at any address, such as another app's `content://` one. */
  put: (uri: string, content: string | Uint8Array) =>
    void files.set(uri, Buffer.from(content)),
  uris: () => [...files.keys()],
  /** Runs before each write, and fails it by throwing. */
  interceptWrites(listener?: (uri: string) => void) {
    beforeWrite = listener
  },
  erase() {
    beforeWrite = undefined
    files.clear()
    folders.clear()
    folders.add(DOCUMENTS).add(CACHE)
  },
}
