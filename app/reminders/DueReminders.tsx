export function DueReminders() {
  return null
}
