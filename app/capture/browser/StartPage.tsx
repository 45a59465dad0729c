import { Platform } from "react-native"
import { AppText } from "@/components/AppText"
import { Band } from "@/components/Band"
import { Icon } from "@/components/Icon"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Stack } from "@/components/Stack"
import type { Site } from "@/types/site"

const HOW_TO = [
  "Open a recipe on any site.",
  "Select all, or just the recipe, and copy it.",
  "Tap “Use as ingredients”, review the import and save it.",
]

const ABOUT_SITES =
  Platform.OS === "web"
    ? "The phone app reads these sites by itself. Here, copy from them as from any other."
    : "Recipes on these sites are read for you, with nothing to copy."

type Props = {
  sites: Site[]
  onOpen: (url: string) => void
  onSettings: () => void
}

export function StartPage({ sites, onOpen, onSettings }: Props) {
  return (
    <RowList
      data={sites}
      ListHeaderComponent={
        <>
          <Stack padded>
            {HOW_TO.map((step, at) => (
              <Stack row key={step}>
                <AppText bold tone="accent">
                  {at + 1}
                </AppText>
                <Stack grow>
                  <AppText>{step}</AppText>
                </Stack>
              </Stack>
            ))}
          </Stack>
          <Band title="Supported sites" />
          <Row
            title="Site Settings"
            subtitle={ABOUT_SITES}
            tone="accent"
            aria-label="Site Settings"
            onPress={onSettings}
          />
        </>
      }
      renderItem={({ item: { host, autoRecognise } }) => (
        <Row
          title={host}
          subtitle={autoRecognise ? undefined : "Automatic reading is off"}
          trailing={<Icon name="chevron-right" />}
          onPress={() => onOpen(`https://${host}/`)}
        />
      )}
    />
  )
}
