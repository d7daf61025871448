import {parseTemplateDocument} from '@keychime/protocol';
import {toTitle} from '../conversion/names';
import type {ParsedTemplateFile} from '../importResult';

export function parseKeychimeDocument(document: unknown): ParsedTemplateFile {
  const {templates, invalidEntries} = parseTemplateDocument(document);
  return {
    templates,
    skippedEntries: invalidEntries.map(({index, title}) => ({
      name: toTitle(title) || `#${index + 1}`,
      reason: 'invalidEntry',
    })),
  };
}
