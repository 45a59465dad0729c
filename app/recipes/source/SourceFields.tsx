import { useEffect, useRef } from "react"
import type { PhotoOrigin } from "@/api/device/photos"
import { Button } from "@/components/Button"
import { ErrorText } from "@/components/forms/ErrorText"
import { Field } from "@/components/forms/Field"
import { Segmented } from "@/components/Segmented"
import { Stack } from "@/components/Stack"
import type { RecipeSource, SourceType } from "@/types/recipe"
import { SOURCE_TYPES } from "@/utils/validation/source"
import { StoredImage } from "../instructions/StoredImage"
import { PHOTO_ORIGINS, useFormPhotos } from "../instructions/useFormPhotos"

type Props = {
  value: RecipeSource
  onChange: (value: RecipeSource) => void
  errors: Partial<Record<keyof RecipeSource, string>>
}

const OPTIONS = Object.entries(SOURCE_TYPES).map(([value, label]) => ({
  value: value as SourceType,
  label,
}))

const TEXT_LABELS = {
  web: "Site or author",
  book: "Book title and page",
  magazine: "Magazine and issue",
  photo: "Photo caption",
}

/** What was entered for one type is kept while another is tried; saving clears it. */
export function SourceFields({ value, onChange, errors }: Props) {
  const { sourceType, sourceText, sourceUrl, sourcePhoto } = value
  const askForPhoto = useFormPhotos(() => (sourcePhoto ? [sourcePhoto] : []))

  // A photo takes a while to shrink, and the user may type meanwhile.
  const latest = useRef(value)
  useEffect(() => void (latest.current = value))
  const set = (changed: Partial<RecipeSource>) =>
    onChange({ ...latest.current, ...changed })

  async function setPhoto(origin: PhotoOrigin) {
    const name = await askForPhoto(origin)
    if (name) set({ sourcePhoto: name })
  }

  return (
    <Stack>
      <Segmented
        label="Source"
        options={OPTIONS}
        value={sourceType}
        onChange={(type) => set({ sourceType: type })}
      />
      {sourceType === "web" && (
        <Field
          label="Web address"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={sourceUrl ?? ""}
          error={errors.sourceUrl}
          onChangeText={(text) => set({ sourceUrl: text || null })}
        />
      )}
      {sourceType === "photo" && (
        <>
          {sourcePhoto && (
            <StoredImage name={sourcePhoto} label="Source photo" />
          )}
          <ErrorText message={errors.sourcePhoto} />
          {PHOTO_ORIGINS.map(({ origin, name, icon }) => (
            <Button
              key={origin}
              kind="outline"
              icon={icon}
              label={name}
              onPress={() => setPhoto(origin)}
            />
          ))}
          {sourcePhoto && (
            <Button
              kind="plain"
              label="Remove photo"
              onPress={() => set({ sourcePhoto: null })}
            />
          )}
        </>
      )}
      {sourceType !== "none" && (
        <Field
          label={TEXT_LABELS[sourceType]}
          value={sourceText}
          error={errors.sourceText}
          onChangeText={(text) => set({ sourceText: text })}
        />
      )}
    </Stack>
  )
}
