import { recognise } from "@/utils/recognition/recognise"

/** What the browser's preview shows for these blocks on a supported site. */
export const answer = ({ jsonLd }: { jsonLd: string[] }) =>
  recognise("schema-org", jsonLd)
