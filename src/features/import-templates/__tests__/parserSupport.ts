import {zipSync} from 'fflate';
import {parseTemplateFile} from '../lib/parseTemplateFile';

export const parseText = (fileName: string, text: string) =>
  parseTemplateFile({fileName, bytes: Buffer.from(text)});

export const formatPropertyList = (root: string) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<plist version="1.0">\n${root}\n</plist>\n`;

export function createAlfredArchive(documents: object[]): Uint8Array {
  const encodeDocument = (document: object) =>
    Uint8Array.from(Buffer.from(JSON.stringify(document)));
  return zipSync(
    Object.fromEntries(
      documents.map((document, index) => [`${index}.json`, encodeDocument(document)]),
    ),
    {mtime: '2027-01-11'},
  );
}

/** Each function parses a file whose first entry has `text`, beside an entry `sig` with "Sam". */
export const SNIPPET_PARSERS = {
  textExpander: (text: string) =>
    parseText('a.csv', `"a","${text.replaceAll('"', '""')}","A"\n"sig","Sam",""`),
  raycast: (text: string) =>
    parseText(
      'a.json',
      JSON.stringify([
        {name: 'A', text},
        {name: 'sig', text: 'Sam'},
      ]),
    ),
  alfred: (text: string) =>
    parseTemplateFile({
      fileName: 'a.alfredsnippets',
      bytes: createAlfredArchive([
        {alfredsnippet: {name: 'A', snippet: text}},
        {AlfredSnippet: {keyword: 'sig', snippet: 'Sam'}},
      ]),
    }),
  espanso: (text: string, vars: object[] = []) =>
    parseText(
      'a.yml',
      JSON.stringify({
        matches: [
          {trigger: 'a', label: 'A', replace: text, vars},
          {trigger: 'sig', replace: 'Sam'},
        ],
      }),
    ),
};
