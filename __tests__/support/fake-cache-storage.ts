/** Installs an empty, in-memory `caches` global, which Node lacks. */
export function installFakeCacheStorage() {
  const responsesByUrl = new Map<string, Response>();
  const resolveUrl = (path: string) => new URL(path, 'http://127.0.0.1').href;
  const cache = {
    keys: async () => [...responsesByUrl.keys()].map((url) => new Request(url)),
    match: async (request: Request) => responsesByUrl.get(request.url)?.clone(),
    put: async (path: string, response: Response) => responsesByUrl.set(resolveUrl(path), response),
    delete: async (path: string) => responsesByUrl.delete(resolveUrl(path)),
  };
  Object.assign(globalThis, { caches: { open: async () => cache } });
}
