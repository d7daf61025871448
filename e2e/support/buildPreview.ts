import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildPreviewBundle} from '../../dev/server/previewBundle';

/** Bundles the preview once for all tests. The returned function is the global teardown. */
export default async function buildPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'keychime-preview-'));
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  await buildPreviewBundle(outputDirectory, 'development');
  return () => rm(outputDirectory, {recursive: true});
}
