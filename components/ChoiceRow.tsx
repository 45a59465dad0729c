import { CheckMark } from "./CheckMark"
import { Icon } from "./Icon"
import { Row, type RowProps } from "./Row"

type Props = RowProps & {
  role: "checkbox" | "radio" | "switch"
  isChecked: boolean
}

/** A row that is on or off. */
export function ChoiceRow({ isChecked, ...row }: Props) {
  const tone = isChecked ? "accent" : "muted"
  const marks = {
    checkbox: { leading: <CheckMark isChecked={isChecked} /> },
    radio: {
      leading: (
        <Icon
          name={isChecked ? "radio-button-on" : "radio-button-off"}
          tone={tone}
        />
      ),
    },
    switch: {
      trailing: (
        <Icon
          name={isChecked ? "toggle-on" : "toggle-off"}
          tone={tone}
          size={43}
        />
      ),
    },
  }
  return <Row aria-checked={isChecked} {...marks[row.role]} {...row} />
}
