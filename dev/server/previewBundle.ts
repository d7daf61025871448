import {build, mergeConfig, preview, type PreviewServer} from 'vite';
import {createHostsConfig} from './createHostsConfig';
import {createViteConfig, type BuildMode} from './createViteConfig';
import type {DevHosts} from './startDevHosts';

export async function buildPreviewBundle(outputDirectory: string, mode: BuildMode): Promise<void> {
  await build({
    ...createViteConfig(mode),
    logLevel: 'error',
    build: {outDir: outputDirectory, minify: false, reportCompressedSize: false},
  });
}

/** Serves the bundle in `bundleDirectory` on a free loopback port, connected to `hosts`. */
export function servePreviewBundle(
  bundleDirectory: string | undefined,
  hosts: DevHosts,
): Promise<PreviewServer> {
  return preview(
    mergeConfig(createHostsConfig(hosts), {
      configFile: false,
      logLevel: 'silent',
      build: {outDir: bundleDirectory},
      preview: {port: 0},
    }),
  );
}
