import type { FrameProps } from "@/components/forms/FieldFrame"
import { PickerField } from "@/components/forms/PickerField"
import { askName } from "@/components/sheets/ask-text"
import { pickOne } from "@/components/sheets/pick"
import type { Cookbook } from "@/types/recipe"
import type { CookbookChoice } from "@/types/recipe-draft"
import { clashAmong } from "@/utils/catalog/name-rules"
import { fail, succeed } from "@/utils/result"

type Props = Omit<FrameProps, "label"> & {
  cookbooks: Cookbook[]
  choice: CookbookChoice
  onChange: (choice: CookbookChoice) => void
}

/** Picks a cookbook, or names a new one that is made when the recipe is saved. */
export function CookbookField({
  cookbooks,
  choice,
  onChange,
  ...frame
}: Props) {
  const nameOf = (id: string) => cookbooks.find((one) => one.id === id)?.name

  async function checkNewName(name: string) {
    const clash = clashAmong(cookbooks, name)
    return clash ? fail(clash) : succeed(name)
  }

  async function choose() {
    // The answer is the id of a cookbook, or the name of a new one.
    const answer = await pickOne("Cookbook", {
      options: cookbooks,
      selectedId: choice.kind === "known" ? choice.cookbookId : null,
      extra: {
        label: "New cookbook",
        icon: "add",
        run: (typed) => askName("New cookbook", checkNewName, typed),
      },
    })
    if (answer === undefined) return
    onChange(
      nameOf(answer)
        ? { kind: "known", cookbookId: answer }
        : { kind: "new", name: answer }
    )
  }

  return (
    <PickerField
      label="Cookbook"
      value={
        choice.kind === "new"
          ? `${choice.name} (new)`
          : nameOf(choice.cookbookId)
      }
      onPress={choose}
      {...frame}
    />
  )
}
