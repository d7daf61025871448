import {passSummarySchema} from '@keychime/protocol';
import fc from 'fast-check';
import {strToU8, zipSync} from 'fflate';
import {createPassFile, SAMPLE_PASSES} from '../../../../dev/desktop/sample-data/createPassFile';
import {parsePasses} from '../parsePasses';

const {boardingPass, eventTicket} = SAMPLE_PASSES;

function parseSummary(archive: Uint8Array) {
  return parsePasses(archive)[0]?.summary;
}

/** Returns the schema violations of the summaries of `archive`; none if it is rejected. */
function getSummaryIssues(archive: Uint8Array) {
  try {
    return parsePasses(archive).flatMap(
      ({summary}) => passSummarySchema.safeParse({...summary, receivedAt: 0}).error?.issues ?? [],
    );
  } catch (error) {
    return error instanceof TypeError ? [error] : [];
  }
}

it('reads the route, date, gate and seat of a boarding pass', () => {
  const archive = createPassFile({...boardingPass, relevantDate: '2027-01-12T18:15+01:00'});

  expect(parseSummary(archive)).toMatchObject({
    kind: 'boardingPass',
    transitType: 'air',
    title: 'Bristol to Lisbon',
    route: {origin: 'BRS', destination: 'LIS'},
    relevantAt: Date.parse('2027-01-12T17:15Z'),
    fields: [
      {label: 'Gate', value: '12'},
      {label: 'Seat', value: '14A'},
    ],
    size: archive.length,
  });
});

it.each([
  ['Bristol', 'London'],
  ['BRI', 'PAD'],
])('titles a route from %s to %s by its values when the labels are directions', (from, to) => {
  const primaryFields = [
    {label: 'FROM', value: from},
    {label: 'TO', value: to},
  ];

  expect(parseSummary(createPassFile({boardingPass: {primaryFields}}))?.title).toBe(
    `${from} to ${to}`,
  );
});

it('reads a ticket without display fields from its semantic tags', () => {
  const semantics = {
    eventName: 'Tosca',
    eventStartDateInfo: {date: '2027-06-12T20:00Z'},
    seats: [{seatRow: '2', seatNumber: '3'}],
  };

  expect(parseSummary(createPassFile({eventTicket: {}, semantics}))).toMatchObject({
    title: 'Tosca',
    relevantAt: Date.parse('2027-06-12T20:00Z'),
    fields: [
      {label: 'Row', value: '2'},
      {label: 'Seat', value: '3'},
    ],
  });
});

it('localizes the title when pass.json has a trailing comma and pass.strings is UTF-16', () => {
  const archive = zipSync({
    'pass.json': strToU8('{"eventTicket": {"primaryFields": [{"value": "name",},]},}'),
    'de.lproj/pass.strings': strToU8('"name" = "Oper";'),
    'en.lproj/pass.strings': Buffer.from(
      '\ufeff/* a */\n"name" = "Op\\U00e9ra \\"Tosca\\"";',
      'utf16le',
    ),
  });

  expect(parseSummary(archive)?.title).toBe('Opéra "Tosca"');
});

it('returns two passes with their original bytes for a bundle without serial numbers', () => {
  const files = {'a.pkpass': createPassFile(boardingPass), 'b.pkpass': createPassFile(eventTicket)};

  const passes = parsePasses(zipSync(files));

  expect(passes.map(pass => pass.bytes)).toEqual(Object.values(files));
  expect(new Set(passes.map(pass => pass.summary.id)).size).toBe(2);
});

it('gives different ids to one serial number under two type identifiers', () => {
  const [firstId, secondId] = ['pass.a', 'pass.b'].map(
    passTypeIdentifier =>
      parseSummary(createPassFile({...eventTicket, passTypeIdentifier, serialNumber: '1'}))?.id,
  );

  expect(firstId).not.toBe(secondId);
});

it.each([
  ['no pass.json', {'icon.png': strToU8('')}, 'no pass.json'],
  ['no pass style', {'pass.json': strToU8('{}')}, 'none of the keys'],
  ['an oversized pass.json', {'pass.json': new Uint8Array(2_000_000)}, 'expands to more than'],
  [
    'eleven passes',
    Object.fromEntries(Array.from({length: 11}, (_, index) => [`${index}.pkpass`, strToU8('')])),
    'the limit is 10',
  ],
])('rejects an archive with %s', (_, entries, expectedMessage) => {
  expect(() => parsePasses(zipSync(entries))).toThrow(expectedMessage);
});

it('returns a valid summary or rejects the archive when its bytes are mutated', () => {
  const original = zipSync({'pass.json': strToU8(JSON.stringify(boardingPass))}, {level: 0});
  const mutationArbitrary = fc.tuple(fc.nat(original.length - 1), fc.nat(255));

  fc.assert(
    fc.property(fc.array(mutationArbitrary, {maxLength: 4}), mutations => {
      const archive = original.slice();
      mutations.forEach(([offset, byte]) => archive.set([byte], offset));

      expect(getSummaryIssues(archive)).toEqual([]);
    }),
    {seed: 1, numRuns: 3000},
  );
});

it('returns a valid summary when optional keys hold arbitrary JSON', () => {
  const value = fc.oneof(fc.jsonValue({maxDepth: 2}), fc.string(), fc.date());
  const fields = fc.array(fc.record({key: value, label: value, value, dateStyle: value}));
  const style = fc.record({
    transitType: value,
    primaryFields: fields,
    headerFields: fc.oneof(fields, value),
  });
  const properties = fc.record({
    description: value,
    serialNumber: value,
    relevantDate: value,
    semantics: value,
  });
  const kind = fc.constantFrom(...passSummarySchema.shape.kind.options);

  fc.assert(
    fc.property(fc.record({kind, style, properties}), pass => {
      const summary = parseSummary(createPassFile({...pass.properties, [pass.kind]: pass.style}));

      expect(passSummarySchema.safeParse({...summary, receivedAt: 0}).error).toBeUndefined();
    }),
    {seed: 1, numRuns: 500},
  );
});
