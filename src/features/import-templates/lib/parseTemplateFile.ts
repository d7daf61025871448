import {assertTemplateFileSize, decodeFileJson, TemplateFileError} from '@keychime/protocol';
import {parseAlfredArchive} from './formats/alfred';
import {parseAppleReplacements} from './formats/apple';
import {parseEspansoDocument} from './formats/espanso';
import {parseKeychimeDocument} from './formats/keychime';
import {parseRaycastSnippets} from './formats/raycast';
import {parseTextExpanderCsv, parseTextExpanderGroup} from './formats/textExpander';
import type {ParsedTemplateFile} from './importResult';
import {detectFileSyntax} from './readers/detectFileSyntax';
import {readPropertyList, readText} from './readers/readDocument';
import {readYaml} from './readers/readYaml';
import {resolveDuplicates} from './resolveDuplicates';

type TemplateFile = {fileName: string; bytes: Uint8Array};

function parseEntries({fileName, bytes}: TemplateFile): ParsedTemplateFile {
  switch (detectFileSyntax(fileName, bytes)) {
    case 'empty':
      return {templates: [], skippedEntries: []};
    case 'json': {
      const document = decodeFileJson(bytes);
      return Array.isArray(document)
        ? parseRaycastSnippets(document)
        : parseKeychimeDocument(document);
    }
    case 'plist': {
      const document = readPropertyList(bytes);
      return Array.isArray(document)
        ? parseAppleReplacements(document)
        : parseTextExpanderGroup(document);
    }
    case 'yaml':
      return parseEspansoDocument(readYaml(bytes));
    case 'csv':
      return parseTextExpanderCsv(readText(bytes));
    case 'zip':
      return parseAlfredArchive(bytes);
    case undefined:
      throw new TemplateFileError('unknownFormat', `"${fileName}" has no supported format.`);
  }
}

/**
 * Converts a Keychime, espanso, TextExpander, Raycast, Alfred or Apple Text Replacement file into
 * valid templates with unique keywords. Throws `TemplateFileError` if the whole file is unreadable.
 */
export function parseTemplateFile(file: TemplateFile): ParsedTemplateFile {
  assertTemplateFileSize(file.bytes.length);
  return resolveDuplicates(parseEntries(file));
}
