/** Long enough for a TLS handshake on a slow mobile network. */
const PROBE_TIMEOUT_MS = 10_000;

export type VideoHost = {
  /** Resolves a Video's `url` against the base address. */
  resolveUrl(relativeUrl: string): string;
  /** Whether a HEAD request is answered in time, with any status below 500. Never rejects. */
  checkReachability(relativeUrl: string): Promise<boolean>;
};

export function createVideoHost(baseUrl: string, timeoutMs = PROBE_TIMEOUT_MS): VideoHost {
  const directoryUrl = baseUrl.endsWith('/') ? baseUrl : `${baseUrl}/`;
  return {
    resolveUrl: relativeUrl => directoryUrl + relativeUrl,

    async checkReachability(relativeUrl) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const { status } = await fetch(directoryUrl + relativeUrl, {
          method: 'HEAD',
          cache: 'no-store',
          credentials: 'omit',
          signal: controller.signal,
        });
        return status < 500;
      } catch {
        return false;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
