import { memo } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Chip } from "@/components/Chip"
import { ChipRow } from "@/components/ChipRow"
import { IconButton } from "@/components/IconButton"
import { Tappable } from "@/components/Tappable"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import type { CheckedRow } from "@/types/review"
import { formatSized } from "@/utils/amounts/format"
import { withoutRow, withProduct } from "@/utils/review/answer-rows"
import { amountFor } from "@/utils/review/check-rows"
import { canRemember } from "@/utils/review/row-products"
import { questionFor, quietChangeFor } from "./questions"
import { RememberBox } from "./RememberBox"
import { detailsOf, shownName } from "./row-wording"
import { editRow } from "./RowSheet"
import type { IngredientEditor } from "./useIngredientEditor"

type Props = CheckedRow & { servings: number; editor: IngredientEditor }

/** One ingredient, how it came by its product, and any question about it. */
export const IngredientRow = memo(function IngredientRow(props: Props) {
  const { row, doubt, isSynonym, servings, editor } = props
  const theme = useTheme()
  const catalog = editor.catalog()
  const amount = formatSized(amountFor(row, servings), catalog.units)
  const name = shownName(row, catalog)
  const title = `${amount} ${name}`.trim()
  const details = detailsOf(row, !!doubt, catalog)
  const question = doubt && questionFor(doubt, row, editor)
  const change = !doubt && quietChangeFor(row, editor)
  const offersSynonym = row.isAnswered && canRemember(row, catalog)
  const remove = () =>
    editor.update((review) => withoutRow(review, row), `Removed ${name}`)

  return (
    <View style={[styles.frame, { borderColor: theme.divider }]}>
      <Tappable
        aria-label={[`Edit ${title}`, details].filter(Boolean).join(", ")}
        onPress={() => editRow(row, editor)}
        style={styles.texts}
      >
        <AppText size="row">
          {!!amount && <AppText size="row" bold>{`${amount} `}</AppText>}
          {name}
        </AppText>
        {!!details && (
          <AppText size="caption" tone="muted">
            {details}
          </AppText>
        )}
      </Tappable>
      {change && (
        <Tappable
          aria-label={change.name}
          shields
          onPress={change.run}
          style={styles.change}
        >
          <AppText size="caption" tone="accent" maxFontSizeMultiplier={1.2}>
            {change.label}
          </AppText>
        </Tappable>
      )}
      <IconButton
        icon="close"
        size={20}
        label={`Remove ${title}`}
        shields
        onPress={remove}
      />
      {question && (
        <View style={styles.below}>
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
        </View>
      )}
      {offersSynonym && (
        <View style={styles.below}>
          <RememberBox
            text={row.match.text}
            isChecked={isSynonym}
            onChange={(isRemembered) =>
              editor.update((review) =>
                withProduct(review, row, { ...row, isRemembered })
              )
            }
          />
        </View>
      )}
    </View>
  )
})

const styles = StyleSheet.create({
  frame: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingRight: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  texts: {
    flex: 1,
    justifyContent: "center",
    minHeight: SIZES.row,
    paddingLeft: SIZES.gutter,
    paddingVertical: 7,
  },
  change: { alignItems: "center", justifyContent: "center", paddingLeft: 8 },
  below: { width: "100%", paddingHorizontal: SIZES.gutter, paddingBottom: 4 },
})
