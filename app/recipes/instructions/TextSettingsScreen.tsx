import { ScrollView } from "react-native"
import { saveSettings } from "@/api/common/settings"
import { Band } from "@/components/Band"
import { Screen } from "@/components/Screen"
import { Segmented } from "@/components/Segmented"
import { Stack } from "@/components/Stack"
import { FONTS, INKS, TEXT_SIZES } from "@/constants/text-styles"
import { report } from "@/hooks/useToast"
import { InstructionsView } from "./InstructionsView"
import { useTextLook } from "./useTextLook"

const SAMPLE = "<p>Soften the onion in butter, then add the rice.</p>"

export function TextSettingsScreen() {
  const { look } = useTextLook()
  const groups = [
    {
      label: "Font",
      setting: "defaultFont",
      options: FONTS,
      chosen: look.font,
    },
    {
      label: "Text size",
      setting: "defaultSize",
      options: TEXT_SIZES,
      chosen: look.size,
    },
    {
      label: "Text colour",
      setting: "defaultColor",
      options: INKS,
      chosen: look.ink,
    },
  ] as const
  return (
    <Screen title="Text Settings">
      <ScrollView>
        {groups.flatMap(({ label, setting, options, chosen }) => [
          <Band key={label} title={label} />,
          <Stack key={setting} padded>
            <Segmented
              label={label}
              options={options.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={chosen.id}
              onChange={(id) => report(saveSettings({ [setting]: id }))}
            />
          </Stack>,
        ])}
        <Band title="Preview" />
        <Stack padded>
          <InstructionsView html={SAMPLE} />
        </Stack>
      </ScrollView>
    </Screen>
  )
}
