/** The bearer token of a request, or an empty text. */
export const tokenOf = (req) => /^Bearer (.+)$/i.exec(req.get('authorization'))?.[1] ?? '';
