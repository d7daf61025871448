// Copies the glyphs that the app uses out of the icon packages, so that only those are bundled.
// To add glyphs: npm run generate:icons -- NAME...
import {readFileSync, writeFileSync} from 'node:fs';
import {icons as pixelarticons} from '@iconify-json/pixelarticons';
import {icons as streamlinePixel} from '@iconify-json/streamline-pixel';

const ICON_SETS = [
  {icons: pixelarticons.icons, outputPath: 'src/shared/ui/icon/iconPaths.json'},
  {icons: streamlinePixel.icons, outputPath: 'src/shared/ui/icon/illustrationPaths.json'},
];

/** Joins the paths of an SVG body. `M0 0` keeps a leading relative move absolute. */
function extractPathData(svgBody: string): string {
  return [...svgBody.matchAll(/ d="([^"]+)"/g)].map(match => match[1]).join('M0 0');
}

const addedNames = process.argv.slice(2);
const unknownNames = addedNames.filter(name => !ICON_SETS.some(({icons}) => name in icons));
if (unknownNames.length > 0) {
  throw new Error(`Unknown icon names: ${unknownNames.join(', ')}`);
}

for (const {icons, outputPath} of ICON_SETS) {
  const names = new Set([
    ...Object.keys(JSON.parse(readFileSync(outputPath, 'utf8'))),
    ...addedNames,
  ]);
  const entries = Object.entries(icons)
    .filter(([name]) => names.has(name))
    .map(([name, {body}]) => [name, extractPathData(body)]);
  writeFileSync(outputPath, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
}
