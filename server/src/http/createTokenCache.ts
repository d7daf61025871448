/** Caches a provider's access token. Concurrent callers share one `createToken` call. */
export function createTokenCache(
  createToken: () => Promise<string>,
  lifetimeMs: number,
  getNow: () => number,
) {
  let entry: {token: Promise<string>; expiresAt: number} | null = null;

  /** Makes the next `getToken` create a token, unless `token` has already been replaced. */
  function discardToken(token: Promise<string>): void {
    if (entry?.token === token) {
      entry = null;
    }
  }

  function getToken(): Promise<string> {
    if (entry === null || entry.expiresAt <= getNow()) {
      const token = createToken();
      token.catch(() => discardToken(token));
      entry = {token, expiresAt: getNow() + lifetimeMs};
    }
    return entry.token;
  }

  return {
    /** Calls `sendRequest`, and again with a new token if `isTokenRefused` holds for its response. */
    async sendWithToken<Response>(
      sendRequest: (token: string) => Promise<Response>,
      isTokenRefused: (response: Response) => boolean,
    ): Promise<Response> {
      const token = getToken();
      const response = await sendRequest(await token);
      if (!isTokenRefused(response)) {
        return response;
      }
      discardToken(token);
      return sendRequest(await getToken());
    },
  };
}
