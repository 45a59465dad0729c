import { Component, type ReactNode } from "react"
import { Failure } from "./Failure"

const MESSAGE = "This screen couldn't be shown. Everything you saved is safe."

/** Turns a render error into a message. React offers this only to classes. */
export class CrashGuard extends Component<
  { children: ReactNode },
  { hasFailed: boolean }
> {
  state = { hasFailed: false }

  static getDerivedStateFromError() {
    return { hasFailed: true }
  }

  render() {
    if (!this.state.hasFailed) return this.props.children
    return (
      <Failure
        message={MESSAGE}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    )
  }
}
