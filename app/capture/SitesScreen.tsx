import { string } from "yup"
import {
  addSite,
  removeSite,
  setAutoRecognise,
} from "@/api/recipes/site-service"
import { ChoiceRow } from "@/components/ChoiceRow"
import { EmptyState } from "@/components/EmptyState"
import { Fab } from "@/components/Fab"
import { IconButton } from "@/components/IconButton"
import { Intro } from "@/components/Intro"
import { Loaded } from "@/components/Loaded"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { askText } from "@/components/sheets/ask-text"
import { report, reportWithUndo } from "@/hooks/useToast"
import type { Site } from "@/types/site"
import { ADDRESS_KEYPAD } from "./address-keypad"
import { useSites } from "./useSites"

const askForSite = () =>
  askText({
    title: "Add a site",
    input: { label: "Site address", ...ADDRESS_KEYPAD },
    rule: string().defined(),
    save: addSite,
  })

const remove = ({ id, host, autoRecognise }: Site) =>
  reportWithUndo(removeSite(id), `Removed ${host}`, () =>
    addSite(host, autoRecognise)
  )

export function SitesScreen() {
  return (
    <Screen title="Site Settings">
      <Loaded query={useSites()}>
        {(sites) => (
          <RowList
            underFab
            data={sites}
            ListHeaderComponent={
              <Intro>
                On a phone, the browser reads recipes on these sites
                automatically. Switch one off to copy from it yourself.
              </Intro>
            }
            ListEmptyComponent={
              <EmptyState
                icon="public"
                title="No sites"
                text="Add a recipe site that you use. Copying works on any page."
              />
            }
            renderItem={({ item: site }) => (
              <ChoiceRow
                role="switch"
                title={site.host}
                isChecked={site.autoRecognise}
                onPress={() =>
                  report(setAutoRecognise(site.id, !site.autoRecognise))
                }
                actions={
                  <IconButton
                    icon="delete-outline"
                    label={`Remove ${site.host}`}
                    shields
                    onPress={() => remove(site)}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
      <Fab label="Add a site" onPress={askForSite} />
    </Screen>
  )
}
