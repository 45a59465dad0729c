import { memo } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Chip } from "@/components/Chip"
import { IconButton } from "@/components/IconButton"
import { Tappable } from "@/components/Tappable"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import type { CheckedRow } from "@/types/review"
import { formatAmount } from "@/utils/amounts/format"
import { withoutRow, withRemembered } from "@/utils/review/answer-rows"
import { canRemember, nameOfChoice } from "@/utils/review/check-rows"
import { tidyName } from "@/utils/text/names"
import { ChipRow } from "./ChipRow"
import { questionFor } from "./questions"
import { RememberBox } from "./RememberBox"
import { statusOf } from "./row-wording"
import { editRow } from "./RowSheet"
import type { IngredientEditor } from "./useIngredientEditor"

type Props = CheckedRow & { editor: IngredientEditor }

/** One ingredient, the line that it came from, and any question about it. */
export const IngredientRow = memo(function IngredientRow({
  editor,
  ...checked
}: Props) {
  const { row, doubt, isRepeat } = checked
  const theme = useTheme()
  const catalog = editor.catalog()
  const amount = formatAmount(row, catalog.units)
  const name = nameOfChoice(row.product, catalog)
  const title = `${amount} ${name}`.trim()
  const question = doubt && questionFor(doubt, checked, editor)
  const status = question ? "" : statusOf(row, catalog)
  const source = row.source && `From: ${tidyName(row.source)}`
  const offersSynonym = !isRepeat && canRemember(row, row.product, catalog)
  const remove = () =>
    editor.update((review) => withoutRow(review, row), `Removed ${name}`)

  return (
    <View
      style={[
        styles.frame,
        { borderColor: theme.divider },
        question && { backgroundColor: theme.attentionWash },
      ]}
    >
      <View style={styles.line}>
        <Tappable
          aria-label={[`Edit ${title}`, row.note, status, source]
            .filter(Boolean)
            .join(", ")}
          onPress={() => editRow(checked, editor)}
          style={styles.texts}
        >
          <AppText size="row">
            {!!amount && <AppText size="row" bold>{`${amount} `}</AppText>}
            {name}
          </AppText>
          {!!row.note && <AppText size="caption">{row.note}</AppText>}
          {!!source && (
            <AppText size="caption" tone="muted" numberOfLines={3}>
              {source}
            </AppText>
          )}
          {!!status && (
            <AppText size="caption" tone="accent">
              {status}
            </AppText>
          )}
        </Tappable>
        <IconButton
          icon="close"
          size={20}
          label={`Remove ${title}`}
          shields
          onPress={remove}
        />
      </View>
      {(question || offersSynonym) && (
        <View style={styles.answers}>
          {question && (
            <>
              <AppText size="caption" tone="attention" bold>
                {question.text}
              </AppText>
              <ChipRow>
                {question.answers.map(({ label, isPreselected, run }) => (
                  <Chip
                    key={label}
                    label={label}
                    isSelected={isPreselected}
                    shields
                    onPress={run}
                  />
                ))}
              </ChipRow>
            </>
          )}
          {offersSynonym && (
            <RememberBox
              text={row.name}
              isChecked={row.isRemembered}
              onChange={(isOn) =>
                editor.update((review) => withRemembered(review, row, isOn))
              }
            />
          )}
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  frame: { borderBottomWidth: StyleSheet.hairlineWidth },
  line: { flexDirection: "row", alignItems: "center", paddingRight: 6 },
  texts: {
    flex: 1,
    justifyContent: "center",
    minHeight: SIZES.row,
    paddingLeft: SIZES.gutter,
    paddingVertical: 7,
  },
  answers: { paddingHorizontal: SIZES.gutter, paddingBottom: 4 },
})
