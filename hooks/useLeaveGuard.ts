import { useNavigation, usePreventRemove } from "@react-navigation/native"

/** While `isGuarded`, any way of leaving the screen waits for `mayLeave`. */
export function useLeaveGuard(
  isGuarded: boolean,
  mayLeave: () => Promise<boolean>
) {
  const navigation = useNavigation()
  usePreventRemove(isGuarded, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action)
  })
}
