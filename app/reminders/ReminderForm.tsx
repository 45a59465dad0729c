import type { ReactNode } from "react"
import { useController } from "react-hook-form"
import { object } from "yup"
import {
  HAS_NOTIFICATIONS,
  openNotificationSettings,
} from "@/api/device/notifications"
import { DENIED } from "@/api/trip/reminder-service"
import { AppText } from "@/components/AppText"
import { Button } from "@/components/Button"
import { SheetForm } from "@/components/sheets/SheetForm"
import { useCheckedForm } from "@/hooks/useCheckedForm"
import { useOnce } from "@/hooks/useOnce"
import type { Result } from "@/types/result"
import { dueAtField } from "@/utils/reminders/due-time"
import { DateTimeField } from "./DateTimeField"

type Props = {
  initial: number
  /** The time chosen has to be earlier than this. */
  before?: number
  submitLabel: string
  save: (dueAt: number) => Promise<Result>
  /** The other ways out. A failure shows in the form. */
  choices: { label: string; run?: () => Promise<Result> }[]
  onDone: () => void
  children: ReactNode
}

/** A date and time with the buttons that settle a reminder. */
export function ReminderForm(props: Props) {
  const { initial, before, submitLabel, save, choices, onDone, children } =
    props
  const form = useCheckedForm(object({ dueAt: dueAtField(before) }), {
    dueAt: initial as number | null,
  })
  const { field, fieldState } = useController({
    control: form.control,
    name: "dueAt",
  })
  const submit = useOnce(async () => {
    if ((await form.submit(({ dueAt }) => save(dueAt)))?.ok) onDone()
  })

  async function choose(run?: () => Promise<Result>) {
    const result = await run?.()
    if (result?.ok === false)
      form.setError("root", { message: result.problem.message })
    else onDone()
  }

  return (
    <SheetForm
      form={form}
      submitLabel={submitLabel}
      onSubmit={submit}
      after={
        <>
          {form.rootError === DENIED && (
            <Button
              kind="outline"
              label="Open Settings"
              onPress={openNotificationSettings}
            />
          )}
          {choices.map(({ label, run }) => (
            <Button
              key={label}
              kind="plain"
              label={label}
              onPress={() => choose(run)}
            />
          ))}
        </>
      }
    >
      {children}
      <DateTimeField
        label="Date and time"
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      {!HAS_NOTIFICATIONS && (
        <AppText size="caption" tone="muted">
          In a browser, the reminder shows on the Plan and the List. There is no
          notification.
        </AppText>
      )}
    </SheetForm>
  )
}
