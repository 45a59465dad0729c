import { Chip } from "./Chip"
import { ChipRow } from "./ChipRow"

type Props<T> = {
  label: string
  options: readonly { value: T; label: string }[]
  value: T
  onChange: (value: T) => unknown
}

/** One of a few choices, all in sight. */
export function Segmented<T>({ label, options, value, onChange }: Props<T>) {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  )
}
