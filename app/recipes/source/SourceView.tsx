import { Linking, StyleSheet, View } from "react-native"
import { attempt } from "@/api/common/actions"
import { AppText } from "@/components/AppText"
import { Tappable } from "@/components/Tappable"
import { report } from "@/hooks/useToast"
import type { RecipeSource } from "@/types/recipe"
import { isWebAddress } from "@/utils/browser/address"
import { SOURCE_TYPES } from "@/utils/validation/source"
import { StoredImage } from "../instructions/StoredImage"

const openPage = (url: string) =>
  report(attempt("Couldn't open that address.", () => Linking.openURL(url)))

export function SourceView({ source }: { source: RecipeSource }) {
  const { sourceType, sourceText, sourceUrl, sourcePhoto } = source
  return (
    <View style={styles.frame}>
      <AppText size="caption" tone="muted">
        {SOURCE_TYPES[sourceType]}
      </AppText>
      {!!sourceText && <AppText selectable>{sourceText}</AppText>}
      {!!sourceUrl && isWebAddress(sourceUrl) && (
        <Tappable
          role="link"
          aria-label={sourceUrl}
          style={styles.link}
          onPress={() => openPage(sourceUrl)}
        >
          <AppText tone="accent" numberOfLines={2}>
            {sourceUrl}
          </AppText>
        </Tappable>
      )}
      {!!sourcePhoto && <StoredImage name={sourcePhoto} label="Source photo" />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  link: { justifyContent: "center" },
})
