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
        data={searchHelp(HELP, typed)}
        initialNumToRender={Object.keys(HELP).length}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No topics match"
            text="Try fewer or other words."
          />
        }
        renderItem={({ item: { id, title, line } }) => (
          <Row
            title={title}
            subtitle={line}
            onPress={() => navigation.push("Help", { topic: id as ScreenName })}
          />
        )}
      />
    </Screen>
  )
}

function TopicPage({ topic }: { topic: HelpTopic }) {
  const navigation = useNavigation()
  const showAll = () => navigation.navigate("Help", {})
  return (
    <Screen
      title={`Help: ${topic.title}`}
      footer={<Button kind="outline" label="All topics" onPress={showAll} />}
    >
      <ScrollView key={topic.title} tabIndex={0}>
        <Stack padded>
          <AppText>{topic.summary}</AppText>
        </Stack>
        <Band title="Controls" />
        {Object.entries(topic.controls).map(([name, text]) => (
          <Row key={name} title={name} subtitle={text} />
        ))}
      </ScrollView>
    </Screen>
  )
}

export function HelpScreen({ route }: ScreenProps<"Help">) {
  const topic = route.params?.topic
  return topic ? <TopicPage topic={HELP[topic]} /> : <TopicList />
}
