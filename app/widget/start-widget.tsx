/** Only Android has the widget: see the file beside this one. */
export function startWidget() {}
