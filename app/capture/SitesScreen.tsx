import { setAutoRecognise } from "@/api/recipes/site-service"
import { AppText } from "@/components/AppText"
import { ChoiceRow } from "@/components/ChoiceRow"
import { Loaded } from "@/components/Loaded"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { report } from "@/hooks/useToast"
import { useSites } from "./useSites"

export function SitesScreen() {
  return (
    <Screen title="Site Settings">
      <Loaded query={useSites()}>
        {(sites) => (
          <RowList
            data={sites}
            ListHeaderComponent={
              <Stack padded>
                <AppText tone="muted">
                  On a phone, the browser reads recipes on these sites
                  automatically. Switch one off to copy from it yourself.
                </AppText>
              </Stack>
            }
            renderItem={({ item: { id, host, autoRecognise } }) => (
              <ChoiceRow
                role="switch"
                title={host}
                isChecked={autoRecognise}
                onPress={() => report(setAutoRecognise(id, !autoRecognise))}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  )
}
