/** Nothing hands files to a web page: there, the document picker is the way in. */
export const watchIncomingFiles = () => undefined
