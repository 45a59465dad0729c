import { loadSites } from "@/api/site-service"
import { useQuery } from "./useQuery"

export const useSites = () => useQuery(loadSites, ["sites"])
