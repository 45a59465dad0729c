import { useEffect, useState, type ComponentType } from "react"
import { Spinner } from "@/components/Spinner"

type Screens = typeof import("./later-screens")

let fetched: Screens | undefined

/** Not `React.lazy`, which keeps its fallback for 300 ms however soon the code arrives. */
export function later(name: keyof Screens) {
  function LaterScreen(props: object) {
    const [screens, setScreens] = useState(fetched)
    const [error, setError] = useState<unknown>()
    useEffect(() => {
      import("./later-screens").then(
        (all) => setScreens((fetched = all)),
        setError
      )
    }, [])
    if (error) throw error
    const Shown = screens?.[name] as ComponentType | undefined
    return Shown ? <Shown {...props} /> : <Spinner />
  }
  return () => LaterScreen
}
