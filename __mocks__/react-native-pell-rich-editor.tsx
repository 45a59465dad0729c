// The editor's page as a text field named "Instructions", whose text is its HTML.
import { Component } from "react"
import { TextInput } from "react-native"
import { EDITOR_LABEL } from "@/utils/instructions/editor-page"
import { EDITED } from "@/utils/instructions/editor-scripts"

type Props = {
  initialContentHTML: string
  editorInitializedCallback: () => void
  onMessage: (message: { type: string; data: string }) => void
  onFocus: () => void
  onBlur: () => void
}

export class RichEditor extends Component<Props, { html: string }> {
  state = { html: this.props.initialContentHTML }
  /** Every script that the page was sent, for tests. */
  scripts: string[] = []

  componentDidMount() {
    this.props.editorInitializedCallback()
  }

  edit = (html: string) => {
    this.setState({ html })
    this.props.onMessage({ type: EDITED, data: html })
  }

  /** Of the commands, only inserting has an effect here, and always at the end. */
  injectJavascript(script: string) {
    this.scripts.push(script)
    const values = /\.\.\.(\["insertHTML",.*\])/.exec(script)?.[1]
    if (values) this.edit(this.state.html + JSON.parse(values)[1])
  }

  render() {
    return (
      <TextInput
        aria-label={EDITOR_LABEL}
        value={this.state.html}
        onChangeText={this.edit}
        onFocus={this.props.onFocus}
        onBlur={this.props.onBlur}
      />
    )
  }
}
