import { configureGlobal } from "fast-check"

// Property tests are repeatable.
configureGlobal({ seed: 20270106 })
