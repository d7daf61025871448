import {readItems} from './readTestFile';

function createCard(line: string, version = '2.1'): string {
  return `BEGIN:VCARD\nVERSION:${version}\n${line}\nEND:VCARD\n`;
}

it.each([
  ['wrapped quoted-printable', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:In=C3= \n=AAs', 'Inês'],
  ['Latin-1 quoted-printable', 'FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:In=EAs', 'Inês'],
  ['a folded, escaped name', 'FN:Doe\\, Jo\n hn', 'Doe, John'],
  ['only a structured name', 'FN:\nN:Doe;John;;;', 'John Doe'],
  ['no name', 'EMAIL;PREF:a@example.com', 'a@example.com'],
])('titles a card with %s', async (_, line, title) => {
  expect(await readItems('contact', 'a.vcf', createCard(line))).toMatchObject([
    {properties: {title}},
  ]);
});

it('reads the labelled fields of each card in a file', async () => {
  const cards = createCard('TEL;CELL;PREF:123') + createCard('ADR;TYPE=WORK:;;1 Rua;Lisbon;;;');

  expect(await readItems('contact', 'a.vcf', cards)).toMatchObject([
    {properties: {phones: [{label: 'cell', value: '123'}]}},
    {properties: {addresses: [{label: 'work', value: '1 Rua, Lisbon'}]}},
  ]);
});

it('decodes each card of a file with the character set that it declares', async () => {
  const bytes = Buffer.concat([
    Buffer.from(createCard('FN;CHARSET=Windows-1252:Inês'), 'latin1'),
    Buffer.from(createCard('FN:João')),
  ]);

  const items = await readItems('contact', 'a.vcf', bytes);

  expect(items.map(item => item.properties.title)).toEqual(['Inês', 'João']);
});

it.each([
  [
    'ADR;GEO="geo:38.7,-9.1";LABEL="At: 1;\n 2";TYPE=home:;;1 Rua\\,;Lisbon;;;',
    {addresses: [{label: 'home', value: '1 Rua, Lisbon'}]},
  ],
  [
    'TEL;VALUE=uri;TYPE="work,voice":tel:+1-555-0100;ext=12',
    {phones: [{label: 'work', value: '+1-555-0100 ext. 12'}]},
  ],
  ['NOTE:Ring twice; say "code: 4"\nNOTE:No lift', {note: 'Ring twice; say "code: 4"\n\nNo lift'}],
])('reads the vCard 4.0 property %j', async (line, expectedProperties) => {
  const items = await readItems('contact', 'a.vcf', createCard(line, '4.0'));

  expect(items).toMatchObject([{properties: expectedProperties}]);
});

it('ignores text after the end of a card', async () => {
  expect(await readItems('contact', 'a.vcf', `${createCard('FN:Ana')}\u001a`)).toHaveLength(1);
});

it('names the cause for a file without a card', async () => {
  await expect(readItems('contact', 'a.vcf', 'Name,Phone')).rejects.toThrow('Not a vCard file');
});
