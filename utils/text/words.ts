export { stemsOf } from "./names"
