import { useNavigation } from "@react-navigation/native"
import { Button } from "./Button"

type Props = {
  label?: string
  /** Runs first. The screen stays if it gives false. */
  finish?: () => Promise<boolean>
}

/** Leaves a screen whose choices are saved as they are made. */
export function DoneButton({
  label = "Done",
  finish = async () => true,
}: Props) {
  const navigation = useNavigation()
  async function leave() {
    if (await finish()) navigation.goBack()
  }
  return <Button label={label} onPress={leave} />
}
