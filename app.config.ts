import type { ConfigContext } from 'expo/config';

/** Returns the VIDEO_BASE_URL setting, to which the app appends each video's file name. */
function readVideoBaseUrl(): string {
  const value = process.env.VIDEO_BASE_URL ?? '';
  const url = URL.canParse(value) ? new URL(value) : undefined;
  if (url?.protocol !== 'https:' || url.href !== url.origin + url.pathname) {
    throw new Error(
      'VIDEO_BASE_URL must be the HTTPS address of the directory that serves content/videos, ' +
        'without credentials, a query or a fragment. See docs/videos.md.'
    );
  }
  return url.href;
}

/** Adds the settings that come from the environment to app.json. `npm run dev` does not load it. */
export default function createConfig({ config }: ConfigContext) {
  return { ...config, extra: { ...config.extra, videoBaseUrl: readVideoBaseUrl() } };
}
