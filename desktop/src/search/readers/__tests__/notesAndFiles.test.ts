import {readItems, readTestFile} from './readTestFile';

it('takes the title of a note from the heading after its front matter', async () => {
  const items = await readItems('note', 'a.md', '---\ntags: food\n---\n# Places\nTarts');

  expect(items).toMatchObject([{properties: {title: 'Places'}, metadata: ['a', 'tags: food']}]);
});

it('decodes a UTF-16 note', async () => {
  expect(await readItems('note', 'a.txt', Buffer.from('\ufeffInês', 'utf16le'))).toMatchObject([
    {text: 'Inês'},
  ]);
});

it.each([
  ['a.csv', 'x,y', 'x,y'],
  ['a.py', 'pass', 'pass'],
  ['a.js', 'run()', 'run()'],
  ['README', 'Hello', 'Hello'],
  ['a.pdf', '%PDF', ''],
  ['a.ts', 'G\0\0\0', ''],
])('indexes the content of %s only if it is text', async (name, content, expectedText) => {
  expect(await readItems('file', name, content)).toMatchObject([{text: expectedText}]);
});

it('removes the markup from the title and text of a Markdown note', async () => {
  const items = await readItems('note', 'a.md', '# *Places*\n**Tarts**');

  expect(items).toMatchObject([{properties: {title: 'Places'}, text: 'Tarts'}]);
});

it('removes the colour codes of a log file', async () => {
  expect(await readItems('file', 'a.log', '\u001b[31mFailed')).toMatchObject([{text: 'Failed'}]);
});

it('keeps the asterisks of a plain text note', async () => {
  expect(await readItems('note', 'a.txt', '2*3*4')).toMatchObject([{text: '2*3*4'}]);
});

it('indexes a Windows-1252 note and reports its encoding', async () => {
  expect(await readTestFile('note', 'a.txt', Buffer.from('Café menu', 'latin1'))).toMatchObject({
    items: [{text: expect.stringContaining('menu')}],
    errorMessages: [expect.stringContaining('not valid UTF-8')],
  });
});

it('names the cause for a binary note', async () => {
  await expect(readItems('note', 'a.txt', '\0\0\0')).rejects.toThrow('Not a text file');
});
