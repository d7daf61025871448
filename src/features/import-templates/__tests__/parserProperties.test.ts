import {
  encodeTemplateFile,
  isValidDateFormat,
  templateDraftSchema,
  TemplateFileError,
  validateTemplate,
} from '@keychime/protocol';
import fc from 'fast-check';
import {renderTemplate} from '../../../entities/template';
import type {ParsedTemplateFile} from '..';
import {parseTemplateFile} from '../lib/parseTemplateFile';
import {createAlfredArchive, formatPropertyList, SNIPPET_PARSERS} from './parserSupport';

const RUN_OPTIONS = {seed: 4, numRuns: 500};

const MACRO_FRAGMENTS = [
  ...'{ } {{ }} \\ % %% : " \' | $|$ a é e\u0301 😀 __proto__ = , +1d'.split(' '),
  ...'%fill: %filltext:name= %fillpopup: %fillpart% %fillpartend% %snippet: %Y %d %@+1D %date:'.split(
    ' ',
  ),
  ...[
    '{argument name=',
    '{date format="',
    '{date:',
    '{clipboard}',
    '{cursor}',
    '{random:',
    ' ',
    '\n',
  ],
];

const VALID_FILES = {
  'a.keychime': encodeTemplateFile(SNIPPET_PARSERS.raycast('{argument} {date}').templates),
  'a.yml': Buffer.from(
    'matches:\n  - &a\n    trigger: a\n    form: "[[b]] {{c}}"\n    vars: [{name: c, type: date, params: {format: "%F"}}]\n  - *a\n',
  ),
  'a.csv': Buffer.from('"a","%fill:b% %Y","A"\n"c","%snippet:a%",""\n'),
  'a.json': Buffer.from('[{"name": "A", "text": "{argument} {date}", "keyword": "a"}]'),
  'a.plist': Buffer.from(
    formatPropertyList('<array><dict><key>phrase</key><string>a &#233;</string></dict></array>'),
  ),
  'a.alfredsnippets': createAlfredArchive([{alfredsnippet: {snippet: '{date}'}}]),
};

const joinFragments = (fragments: string[]) =>
  fc.string({unit: fc.constantFrom(...fragments), maxLength: 20});

function findTemplateProblems({templates}: ParsedTemplateFile): unknown[] {
  return templates.flatMap(template => [
    ...(templateDraftSchema.safeParse(template).error?.issues ?? []),
    ...validateTemplate(template, new Set()),
    ...template.blanks.filter(({dateFormat = 'medium'}) => !isValidDateFormat(dateFormat)),
  ]);
}

it.each(Object.entries(SNIPPET_PARSERS))(
  'returns only valid templates for any %s text',
  (_format, parseSnippet) => {
    fc.assert(
      fc.property(joinFragments(MACRO_FRAGMENTS), text => {
        expect(findTemplateProblems(parseSnippet(text))).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  },
);

it('renders any literal text around a macro unchanged', () => {
  const literalText = joinFragments(['{', '}', '{{', '}}', '\\', 'a', ' ']);
  fc.assert(
    fc.property(literalText, literalText, (before, after) => {
      const [template] = SNIPPET_PARSERS.textExpander(
        `${before}%filltext:default=X%${after}`,
      ).templates;
      const values = new Map(
        template.blanks.map(({key, defaultValue = ''}) => [key, defaultValue]),
      );

      expect(renderTemplate(template, values)).toBe(`${before}X${after}`);
    }),
    RUN_OPTIONS,
  );
});

function findInvalidTemplates(fileName: string, bytes: Uint8Array) {
  try {
    return parseTemplateFile({fileName, bytes}).templates.filter(
      template => validateTemplate(template, new Set()).length > 0,
    );
  } catch (error) {
    if (error instanceof TemplateFileError) {
      return [];
    }
    throw error;
  }
}

it.each(Object.entries(VALID_FILES))(
  'returns valid templates or a TemplateFileError for a corrupted %s',
  (fileName, validBytes) => {
    const mutation = fc.tuple(fc.nat(validBytes.length - 1), fc.nat(140));
    fc.assert(
      fc.property(fc.array(mutation, {maxLength: 3}), mutations => {
        const bytes = Uint8Array.from(validBytes);
        mutations.forEach(([index, value]) => (bytes[index] = value));

        expect(findInvalidTemplates(fileName, bytes)).toEqual([]);
      }),
      RUN_OPTIONS,
    );
  },
);
