import { StyleSheet, View } from "react-native"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { Stack } from "@/components/Stack"
import { useTheme } from "@/hooks/useTheme"

type Props = {
  title: string
  text: string
  yes: string
  no: string
  onAnswer: (isYes: boolean) => unknown
}

/** A question above the rows, which is asked until it is answered. */
export function Offer({ title, text, yes, no, onAnswer }: Props) {
  const theme = useTheme()
  return (
    <Stack
      padded
      style={[
        styles.offer,
        { backgroundColor: theme.sheet, borderColor: theme.divider },
      ]}
    >
      <View>
        <AppText bold>{title}</AppText>
        <AppText size="caption" tone="muted">
          {text}
        </AppText>
      </View>
      <Stack row>
        <Button
          grow
          shields
          kind="plain"
          label={no}
          onPress={() => onAnswer(false)}
        />
        <Button
          grow
          shields
          kind="outline"
          label={yes}
          onPress={() => onAnswer(true)}
        />
      </Stack>
    </Stack>
  )
}

const styles = StyleSheet.create({
  offer: { borderBottomWidth: StyleSheet.hairlineWidth },
})
