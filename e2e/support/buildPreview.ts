import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build} from 'vite';
import {createViteConfig} from '../../dev/server/createViteConfig';

/** Bundles the preview once for all tests. The returned function is the global teardown. */
export default async function buildPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'keychime-preview-'));
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  await build({
    ...createViteConfig(),
    logLevel: 'error',
    build: {outDir: outputDirectory, minify: false, reportCompressedSize: false},
  });
  return () => rm(outputDirectory, {recursive: true});
}
