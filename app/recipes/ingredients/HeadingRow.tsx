import { memo } from "react"
import { StyleSheet } from "react-native"
import { AppText } from "@/components/AppText"
import { Icon } from "@/components/Icon"
import { askText } from "@/components/sheets/ask-text"
import { showMenu } from "@/components/sheets/menu"
import { Tappable } from "@/components/Tappable"
import { SIZES } from "@/constants/theme"
import { useTheme } from "@/hooks/useTheme"
import { report } from "@/hooks/useToast"
import type { Heading } from "@/types/review"
import { succeed } from "@/utils/result"
import { withHeading, withoutHeading } from "@/utils/review/headings"
import { withHeadingAsRow } from "@/utils/review/read-rows"
import { nameField } from "@/utils/validation/fields"
import type { IngredientEditor } from "./useIngredientEditor"

/** Adds a heading at a place, or renames the one that is there. */
export const askForHeading = (editor: IngredientEditor, place: number) =>
  askText({
    title: "Section heading",
    input: { label: "Heading", placeholder: "For the sauce" },
    rule: nameField,
    initial: editor.current().headings.find((one) => one.place === place)
      ?.title,
    submitLabel: "Done",
    save: async (title) =>
      succeed(editor.update((review) => withHeading(review, place, title))),
  })

type Props = { heading: Heading; editor: IngredientEditor }

/** A section's heading. A tap opens what can be done with it. */
export const HeadingRow = memo(function HeadingRow({ heading, editor }: Props) {
  const { divider } = useTheme()
  const title = heading.title || "No heading"
  const openMenu = () =>
    showMenu(title, [
      {
        label: "Rename",
        icon: "edit",
        run: () => askForHeading(editor, heading.place),
      },
      !!heading.title && {
        label: "Make it an ingredient",
        icon: "restaurant",
        run: () =>
          report(
            editor.tryUpdate(
              (review, catalog) => withHeadingAsRow(review, heading, catalog),
              "Now an ingredient"
            )
          ),
      },
      {
        label: "Remove the heading",
        icon: "delete-outline",
        run: () =>
          editor.update(
            (review) => withoutHeading(review, heading),
            "Heading removed"
          ),
      },
    ])
  return (
    <Tappable
      aria-label={`Heading: ${title}`}
      onPress={openMenu}
      style={[styles.row, { borderColor: divider }]}
    >
      <AppText bold tone={heading.title ? "text" : "muted"} style={styles.grow}>
        {title}
      </AppText>
      <Icon name="more-vert" size={20} />
    </Tappable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SIZES.gutter,
    paddingTop: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  grow: { flex: 1 },
})
