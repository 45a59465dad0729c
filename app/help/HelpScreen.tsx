import { useNavigation } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"
import { useState } from "react"
import { ScrollView } from "react-native"
import { AppText } from "@/components/AppText"
import { Band } from "@/components/Band"
import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { SearchField } from "@/components/forms/SearchField"
import { Row } from "@/components/Row"
import { RowList } from "@/components/RowList"
import { Screen } from "@/components/Screen"
import { Stack } from "@/components/Stack"
import { HELP } from "@/constants/help"
import type { HelpTopic } from "@/types/help"
import type { ScreenName, ScreenProps, StackParams } from "@/types/navigation"
import { searchHelp } from "@/utils/help/search-help"

function TopicList() {
  const navigation = useNavigation<NativeStackNavigationProp<StackParams>>()
  const [typed, setTyped] = useState("")
  return (
    <Screen title="Help">
      <Stack padded>
        <SearchField
          label="Search help"
          value={typed}
          onChangeText={setTyped}
        />
      </Stack>
      <RowList
        // Each search starts at its best answer, wherever the last was scrolled to.
        key={typed}
        data={searchHelp(HELP, typed)}
        initialNumToRender={Object.keys(HELP).length}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No topics match"
            text="Try fewer or other words."
          />
        }
        renderItem={({ item: { topic, title, control, text } }) => (
          <Row
            title={title}
            subtitle={control ? `${control}: ${text}` : text}
            onPress={() =>
              navigation.push("Help", { topic: topic as ScreenName, control })
            }
          />
        )}
      />
    </Screen>
  )
}

/** The control that a search found stands first. */
function TopicPage({
  topic,
  found = "",
}: {
  topic: HelpTopic
  found?: string
}) {
  const navigation = useNavigation()
  const showAll = () => navigation.navigate("Help", {})
  const { [found]: answer, ...others } = topic.controls
  return (
    <Screen
      title={`Help: ${topic.title}`}
      footer={<Button kind="outline" label="All topics" onPress={showAll} />}
    >
      <ScrollView key={topic.title} tabIndex={0}>
        {answer && (
          <>
            <Band title="Found" />
            <Row title={found} subtitle={answer} />
          </>
        )}
        <Stack padded>
          <AppText>{topic.summary}</AppText>
        </Stack>
        {Object.keys(others).length > 0 && <Band title="Controls" />}
        {Object.entries(others).map(([name, text]) => (
          <Row key={name} title={name} subtitle={text} />
        ))}
      </ScrollView>
    </Screen>
  )
}

export function HelpScreen({ route }: ScreenProps<"Help">) {
  const { topic, control } = route.params ?? {}
  return topic ? (
    <TopicPage topic={HELP[topic]} found={control} />
  ) : (
    <TopicList />
  )
}
