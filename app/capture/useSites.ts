import { loadSites } from "@/api/recipes/site-service"
import { useQuery } from "@/hooks/useQuery"

export const useSites = () => useQuery(loadSites, ["sites"])
