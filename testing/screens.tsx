// Drives the real app as a user does: by the roles and names of its controls.
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { navigationRef } from "@/app/navigation/navigation-ref"
import { PlannerApp } from "@/app/PlannerApp"
import { useSheets } from "@/hooks/useSheets"
import { hideToast, useToast } from "@/hooks/useToast"
import { restart, settled } from "./install"

const PATIENCE = { timeout: 5000 }

/** Does something, then waits for the writes and renders that follow. */
export async function perform(action?: () => unknown) {
  await act(async () => {
    await action?.()
    await settled()
  })
  // A screen that has just appeared loads its data.
  await act(settled)
}

/** Call `install()` first. */
export async function openApp() {
  useSheets.setState([], true)
  hideToast()
  render(<PlannerApp />)
  await perform()
}

export async function reopenApp() {
  screen.unmount()
  await restart()
  await openApp()
}

export const goTo = (name, params?) =>
  perform(() => navigationRef.navigate(name, params))

export const control = (name, role = /^(button|checkbox|radio|switch|tab)$/) =>
  screen.findByRole(role, { name }, PATIENCE)

export async function tap(name, role?) {
  const target = await control(name, role)
  await perform(() => fireEvent.press(target))
}

/** Two presses with no render between them. Neither may be answered with an error. */
export async function pressTwice(name, role?) {
  const target = await control(name, role)
  await perform(() => [1, 2].forEach(() => fireEvent.press(target)))
  expect(useToast.getState()?.isError).toBeFalsy()
}

export const openTab = (name) => tap(name, "tab")

export async function fill(label, text) {
  const field = await screen.findByLabelText(label, {}, PATIENCE)
  await perform(() => fireEvent.changeText(field, text))
}

/** Types, then presses Enter. */
export async function enter(label, text) {
  await fill(label, text)
  await perform(() => fireEvent(screen.getByLabelText(label), "submitEditing"))
}

/** From the Plan, and back to it. */
export async function planGoods(text) {
  await tap("Add good")
  await enter("Type a good", text)
  await tap("Back")
}

export const see = (text) => screen.findByText(text, {}, PATIENCE)

/** The accessible names of everything with this role, from the top. */
export const namesOf = (role) =>
  screen
    .queryAllByRole(role)
    .map(
      ({ props }) =>
        props["aria-label"] ?? props.accessibilityLabel ?? props.children
    )
