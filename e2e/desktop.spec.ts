import {expect, test} from './support/fixtures';
import {pairDesktop} from './support/pairDesktop';

test.use({hasDesktop: true});

test.beforeEach(async ({app, desktop}) => {
  await app.launchWithSampleData();
  await pairDesktop(app, desktop);
});

test('acceptance 9: a search on cellular data with the free tier shows the banner and sends nothing', async ({
  app,
  page,
}) => {
  const banner = app.getText('Available at home or with the paid tier');
  const getRequestCount = () =>
    page.evaluate(() => window.preview.services.http.attemptedRequests.length);
  await page.evaluate(() => window.preview.services.push.triggerWake());
  const requestCountAtHome = await getRequestCount();
  await app.setNetwork('cellular');

  await app.getField('Search your desktop').pressSequentially('lisbon');
  await page.keyboard.press('Enter');

  await expect(banner).toBeVisible();
  expect(await getRequestCount()).toBe(requestCountAtHome);
});

test('each filter finds its kind, and Open here shows the content', async ({app, page}) => {
  await app.getField('Search your desktop').fill('lisbon');

  for (const [filterName, title, content] of [
    ['Mail', /Your booking is confirmed/, 'Check-in opens 24 hours before departure.'],
    ['Messages', /Priya/, 'From Priya'],
    ['Notes', /Places to eat/, 'The market hall for a late lunch'],
    ['Files', /Trip budget\.pdf/, 'Open file'],
    ['Contacts', /Inês Carvalho/, '+44 7700 900417'],
  ] as const) {
    await page.getByRole('radio', {name: filterName}).click();
    await expect(page.getByRole('button', {expanded: true})).toHaveText(title);
    await app.pressButton('Open here');
    await expect(app.getText(content)).toBeVisible();
    await app.pressButton('Back');
  }
  expect(await page.evaluate(() => window.preview.services.effects.getValue())).toContain(
    'Opened Trip budget.pdf in the viewer',
  );
});

test('Open on desktop and Reveal act on the file of the result', async ({app, desktop}) => {
  await app.getField('Search your desktop').fill('custard');

  await app.pressButton('Open on desktop');
  await expect(app.getText('Opened on Studio iMac')).toBeVisible();
  await app.pressButton('Reveal');

  await expect.poll(desktop.listEffects).toEqual([
    {type: 'open', detail: 'Places to eat.md'},
    {type: 'reveal', detail: 'Places to eat.md'},
  ]);
});

test('scrolling loads the results after the first page', async ({app}) => {
  await app.getField('Search your desktop').fill('invoice');

  await expect(async () => {
    await app
      .getButton(/Invoice 10/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await app.getButton(/Invoice 1001/).count()).toBe(1);
  }).toPass();
});

test('the bolt runs a complete template with one tap', async ({app, desktop}) => {
  await app.openTab('Templates');

  await app.pressButton('Run Clock in on desktop');

  await expect(app.getText('“Append to a note” ran on Studio iMac')).toBeVisible();
  expect(desktop.listEffects()).toMatchObject([
    {detail: expect.stringMatching(/^Started work on \w+/)},
  ]);
});

test('the bolt of an incomplete template opens the Fill Sheet, which runs it', async ({
  app,
  desktop,
  page,
}) => {
  await app.openTab('Templates');
  await app.pressButton('Run Log expense on desktop');
  await app.getField('How much?').fill('12.50');
  await page.getByRole('combobox', {name: 'What for?'}).selectOption('Food');

  await app.pressButton('Run on desktop');

  await expect
    .poll(desktop.listEffects)
    .toMatchObject([{detail: expect.stringContaining('12.50 · Food')}]);
});
