/** The preview's media store listens on the next port. */
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
