// Builds the release JavaScript of both platforms and compiles it with Hermes.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform] ?? 'linux64-bin'}/hermesc`;

function findDevSources(sourceMapPath: string): string[] {
  const {sections}: {sections: {map: {sources: string[]}}[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => DEV_DIRECTORIES.some(directory => source.startsWith(directory + path.sep)));
}

function buildBundle(platform: string): void {
  const bundlePath = `build/${platform}.bundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `build/${platform}.hbc`;
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    {stdio: 'inherit'},
  );

  const devSources = findDevSources(sourceMapPath);
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains development files: ${devSources.join(', ')}`);
  }

  // The flags of both release builds, which move debug information into a source map.
  const releaseFlags = ['-O', '-output-source-map'];
  execFileSync(
    HERMES_PATH,
    [...releaseFlags, '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    {
      stdio: 'inherit',
    },
  );
  const byteCount = statSync(bytecodePath).size;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`${bytecodePath} has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
}

mkdirSync('build', {recursive: true});
buildBundle('android');
buildBundle('ios');
