import {mkdirSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {formatMail, type Mail} from '../../../../dev/desktop/sample-data/formatMail';
import {createTestDirectory, trackResource} from '../../__tests__/support/testResources';
import {openSearchService, sourcesSchema, type SearchService, type Sources} from '..';

export const DEFAULT_MAIL: Mail = {
  from: 'Ana <ana@example.com>',
  subject: 'Booking',
  date: Date.parse('2026-03-04T10:00Z'),
  text: 'Flight to Lisbon',
};

export function createMail(overrides: Partial<Mail> = {}): string {
  return formatMail({...DEFAULT_MAIL, ...overrides});
}

export function searchTitles(service: SearchService, query: string): string[] {
  return service.search({query}).results.map(result => result.title);
}

/** Creates a temporary source directory with `files`, configured under `section`. */
export function createSource(
  section: keyof Sources,
  files: Record<string, string | Uint8Array> = {},
) {
  const rootDirectory = createTestDirectory();
  const directory = path.join(rootDirectory, 'Source');
  const dataDirectory = path.join(rootDirectory, 'data');
  const sources = sourcesSchema.parse({[section]: [directory]});

  function getPath(relativePath: string): string {
    return path.join(directory, relativePath);
  }

  /** Atomic, so that a running indexer never reads a partial file. */
  function writeFile(relativePath: string, content: string | Uint8Array): void {
    mkdirSync(path.dirname(getPath(relativePath)), {recursive: true});
    const temporaryPath = path.join(rootDirectory, 'partial');
    writeFileSync(temporaryPath, content);
    renameSync(temporaryPath, getPath(relativePath));
  }

  async function openService(options: Partial<Parameters<typeof openSearchService>[0]> = {}) {
    const service = trackResource(openSearchService({dataDirectory, sources, ...options}));
    await service.waitUntilIdle();
    return service;
  }

  mkdirSync(directory);
  Object.entries(files).forEach(([relativePath, content]) => writeFile(relativePath, content));
  return {directory, dataDirectory, sources, getPath, writeFile, openService};
}
