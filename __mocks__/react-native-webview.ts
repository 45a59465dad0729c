// A web view over pages that a test supplies. It raises events in the order of
// the library's iOS source, and really runs the scripts that it is given.
import { runInNewContext } from "node:vm"
import { Component, createElement } from "react"
import { View } from "react-native"

type Page = {
  title?: string
  jsonLd?: string[]
  status?: number
  redirect?: string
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

export class WebView extends Component<Props> {
  private trail: string[] = []
  private at = -1

  componentDidMount() {
    fakeWeb.view = this
    if (this.props.source.uri) this.follow(this.props.source.uri)
  }

  componentDidUpdate({ source }: Props) {
    const { uri } = this.props.source
    const isNew = JSON.stringify(source) !== JSON.stringify(this.props.source)
    if (uri && isNew && uri !== this.url) this.follow(uri)
  }

  get url() {
    return this.trail[this.at] ?? ""
  }

  private navigation() {
    return {
      url: this.url,
      title: pageAt(this.url)?.title ?? "",
      canGoBack: this.at > 0,
      canGoForward: this.at < this.trail.length - 1,
      loading: false,
    }
  }

  /** Raises an event such as "onMessage". */
  raise(name: `on${string}`, details: object = {}) {
    this.props[name]?.({ nativeEvent: { ...this.navigation(), ...details } })
  }

  private request(url: string, commit: (url: string) => void): void {
    if (
      this.props.onShouldStartLoadWithRequest?.({ url, isTopFrame: true }) ===
      false
    )
      return
    this.props.onNavigationStateChange?.({
      ...this.navigation(),
      url,
      loading: true,
    })
    this.raise("onLoadProgress", { progress: 0.1 })
    fakeWeb.requests.push(url)
    const page = pageAt(url)
    if (!page) return this.raise("onError")
    if (page.redirect) return this.request(page.redirect, commit)
    if (page.status) this.raise("onHttpError", { url, statusCode: page.status })
    commit(url)
    this.raise("onLoad")
    this.props.onNavigationStateChange?.(this.navigation())
  }

  /** As a tap on a link does. */
  follow(link: string) {
    this.request(link, (url) => {
      this.trail = [...this.trail.slice(0, ++this.at), url]
    })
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
