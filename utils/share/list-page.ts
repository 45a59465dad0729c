import { escapeHtml } from "xss"
import { LIST_TITLE, type ListSection } from "./list-sections"

// Printers may drop backgrounds, so a heading has a rule as well as its band.
const STYLE = `
@page { margin: 15mm }
body { margin: 0; font: 11pt/1.3 -apple-system, Roboto, sans-serif; color: #000; overflow-wrap: anywhere }
h1 { margin: 0 0 2mm; font-size: 17pt }
h2 { margin: 4mm 0 0; padding: 1mm 2mm; font-size: 11pt; background: #e4e9ed; border-bottom: 1pt solid #000; break-after: avoid; -webkit-print-color-adjust: exact; print-color-adjust: exact }
ul { margin: 0; padding: 0 }
li { display: flex; gap: 3mm; padding: 1.5mm 2mm; border-bottom: 0.5pt solid #bbb; break-inside: avoid }
li::before { content: ""; flex: none; width: 3.5mm; height: 3.5mm; margin-top: 0.4mm; border: 1pt solid #000 }
b { flex: none; width: 28mm }
small { color: #444 }`

// The library leaves "&" alone, and "salt&notes" would print as "salt¬es".
const escape = (text: string) => escapeHtml(text.replaceAll("&", "&amp;"))

const rowHtml = ({ name, amount, details }: ListSection["rows"][number]) =>
  `<li><b>${escape(amount)}</b><span>${escape(name)} <small>${escape(details)}</small></span></li>`

const sectionHtml = ({ heading, rows }: ListSection) =>
  `<h2>${escape(heading)}</h2><ul>${rows.map(rowHtml).join("")}</ul>`

/** The page to print. */
export const listPage = (sections: ListSection[]) =>
  `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${LIST_TITLE}</title><style>${STYLE}</style></head>` +
  `<body><h1>${LIST_TITLE}</h1>${sections.map(sectionHtml).join("")}</body></html>`
