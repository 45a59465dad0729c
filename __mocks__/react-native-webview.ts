// A web view over pages that a test supplies. It raises events in the order that
// the library's source gives for `Platform.OS`, and really runs the scripts that
// it is given.
import { runInNewContext } from "node:vm"
import { Component, createElement } from "react"
import { Platform, View } from "react-native"

type Page = {
  title?: string
  jsonLd?: string[]
  status?: number
  redirect?: string
  isDownload?: boolean
  /** It shows, and its adverts never finish loading. */
  isEndless?: boolean
}
type Props = { source: { uri?: string } } & Record<
  `on${string}`,
  ((event: object) => unknown) | undefined
>

export const fakeWeb = {
  /** By address, less any fragment. Any other address fails to load. */
  pages: {} as Record<string, Page>,
  /** Every address that was fetched, and every script that was run. */
  requests: [] as string[],
  scripts: [] as string[],
  /** The view that was mounted last. */
  view: null as WebView | null,
}

const pageAt = (url: string) => fakeWeb.pages[url.replace(/#.*/, "")]
const isAndroid = () => Platform.OS === "android"

export class WebView extends Component<Props> {
  private trail: string[] = []
  private at = -1

  componentDidMount() {
    fakeWeb.view = this
    if (this.props.source.uri) this.request(this.props.source.uri, this.append)
  }

  componentDidUpdate({ source }: Props) {
    const { uri } = this.props.source
    const isNew = JSON.stringify(source) !== JSON.stringify(this.props.source)
    if (uri && isNew && uri !== this.url) this.request(uri, this.append)
  }

  get url() {
    return this.trail[this.at] ?? ""
  }

  private append = (url: string) => {
    this.trail = [...this.trail.slice(0, ++this.at), url]
  }

  /** Raises an event such as "onMessage". */
  raise(name: `on${string}`, details: object = {}) {
    const nativeEvent = {
      url: this.url,
      title: pageAt(this.url)?.title ?? "",
      canGoBack: this.at > 0,
      canGoForward: this.at < this.trail.length - 1,
      loading: false,
      ...details,
    }
    this.props[name]?.({ nativeEvent })
    if (name === "onLoadStart" || name === "onLoad")
      this.props.onNavigationStateChange?.(nativeEvent)
  }

  private request(url: string, commit: (url: string) => void, byPage = false) {
    if (this.fetch(url, commit, byPage)?.isEndless) return
    this.raise("onLoadProgress", { progress: 1 })
  }

  /** The page that comes on show, if any does. */
  private fetch(
    url: string,
    commit: (url: string) => void,
    byPage: boolean
  ): Page | void {
    // Android asks only about links and redirects, and says that one refused has loaded.
    const question = isAndroid() ? byPage && { url } : { url, isTopFrame: true }
    if (question && !this.props.onShouldStartLoadWithRequest?.(question))
      return isAndroid() ? this.raise("onLoad", { url }) : undefined
    if (!isAndroid()) this.raise("onLoadStart", { url })
    this.raise("onLoadProgress", { url, progress: 0.1 })
    fakeWeb.requests.push(url)
    const page = pageAt(url)
    if (!page) return this.fail(url, commit)
    if (page.redirect) return this.fetch(page.redirect, commit, true)
    if (page.isDownload) return
    if (page.status) this.raise("onHttpError", { url, statusCode: page.status })
    commit(url)
    if (isAndroid()) this.raise("onLoadStart", { title: "", loading: true })
    this.raise("onLoadProgress", { progress: 0.7 })
    if (!page.isEndless) this.raise("onLoad")
    return page
  }

  /** iOS stays on the page before. Android goes to an error page of its own. */
  private fail(url: string, commit: (url: string) => void) {
    if (!isAndroid()) return this.raise("onError")
    this.raise("onLoad", { url })
    this.raise("onError", { url })
    commit(url)
    this.raise("onLoadStart")
  }

  /** As a tap on a link does. */
  follow = (link: string) => this.request(link, this.append, true)

  /** As a site does that changes its address without loading. */
  pushState(url: string) {
    this.append(url)
    this.raise(isAndroid() ? "onLoadStart" : "onLoad")
  }

  private move(by: number) {
    const url = this.trail[this.at + by]
    if (url) this.request(url, () => (this.at += by))
  }

  goBack = () => this.move(-1)
  goForward = () => this.move(1)
  reload = () => this.move(0)

  injectJavaScript(script: string) {
    if (!this.url) return
    fakeWeb.scripts.push(script)
    const blocks = pageAt(this.url)?.jsonLd ?? []
    const postMessage = (data: string) => this.raise("onMessage", { data })
    runInNewContext(script, {
      window: { ReactNativeWebView: { postMessage } },
      location: new URL(this.url),
      document: {
        readyState: "complete",
        querySelectorAll: () => blocks.map((textContent) => ({ textContent })),
      },
      setInterval: () => 0,
      clearInterval: () => undefined,
    })
  }

  render() {
    return createElement(View, { testID: "web-view" })
  }
}

export default WebView
