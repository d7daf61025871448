import {startDevBackend} from '../backend/startDevBackend';
import {startDevDesktop} from '../desktop/startDevDesktop';

type Options = {
  databaseUrl?: string;
  /** Without it no desktop is started. */
  desktopDataDirectory?: string;
};

/** Starts the real server and the real desktop daemon on loopback. */
export async function startDevHosts({databaseUrl, desktopDataDirectory}: Options) {
  const backend = await startDevBackend({databaseUrl});
  const desktop = desktopDataDirectory
    ? await startDevDesktop({dataDirectory: desktopDataDirectory, backendUrl: backend.url})
    : undefined;

  return {
    backend,
    desktop: desktop && {
      ...desktop,
      activatePaidTier: async () => desktop.activateLicence(await backend.issueLicence()),
    },
    async close() {
      await desktop?.close();
      await backend.close();
    },
  };
}

export type DevHosts = Awaited<ReturnType<typeof startDevHosts>>;
export type DesktopControls = NonNullable<DevHosts['desktop']>;
