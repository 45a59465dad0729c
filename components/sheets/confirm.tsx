import { openSheet } from "@/hooks/useSheets"
import { AppText } from "../AppText"
import { Button } from "../Button"
import { Stack } from "../Stack"
import { SheetBody } from "./SheetBody"

type Question = {
  title: string
  text: string
  yes: string
  no?: string
  isDanger?: boolean
}

export async function askToConfirm({
  title,
  text,
  yes,
  no = "Cancel",
  isDanger = true,
}: Question) {
  const answer = await openSheet<boolean>(title, (close) => (
    <SheetBody padded>
      <AppText>{text}</AppText>
      <Stack row>
        <Button grow kind="outline" label={no} onPress={() => close(false)} />
        <Button
          grow
          kind={isDanger ? "danger" : "primary"}
          label={yes}
          onPress={() => close(true)}
        />
      </Stack>
    </SheetBody>
  ))
  return answer === true
}

export const askToDiscard = () =>
  askToConfirm({
    title: "Discard your changes?",
    text: "What you changed here has not been saved.",
    yes: "Discard",
    no: "Keep editing",
  })
