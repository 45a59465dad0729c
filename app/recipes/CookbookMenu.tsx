import { renameCookbook } from "@/api/recipes/cookbook-service"
import { IconButton } from "@/components/IconButton"
import { askName } from "@/components/sheets/ask-text"
import { showMenu } from "@/components/sheets/menu"
import { shareCookbook } from "../exchange/share-actions"
import { askToDeleteCookbook } from "./confirm-delete"

type Props = {
  cookbook: { id: string; name: string }
  recipeCount: number
  onDeleted?: () => void
}

/** The button that opens what can be done with a whole cookbook. */
export function CookbookMenu({ cookbook, recipeCount, onDeleted }: Props) {
  const { id, name } = cookbook
  const open = () =>
    showMenu(name, [
      {
        label: "Rename",
        icon: "edit",
        run: () =>
          askName("Rename cookbook", (next) => renameCookbook(id, next), name),
      },
      {
        label: "Export and share",
        icon: "share",
        run: () => shareCookbook(id),
      },
      {
        label: "Delete",
        icon: "delete-outline",
        isDanger: true,
        async run() {
          if (await askToDeleteCookbook(cookbook, recipeCount)) onDeleted?.()
        },
      },
    ])
  return (
    <IconButton icon="more-vert" label={`Options for ${name}`} onPress={open} />
  )
}
