import {expect, test} from './support/fixtures';
import {pairDesktop} from './support/pairDesktop';

test.use({hasDesktop: true});

test('a scanned code suggests the name of the phone, pairs and opens Desktop Search', async ({
  app,
  desktop,
}) => {
  await app.launchEmpty();
  await app.openTab('Desktop');
  await app.pressButton('Pair a desktop');
  await app.pressButton('Allow camera');
  await app.pressButton('Scan the sample desktop');
  await expect(app.getField('This phone’s name')).toHaveValue('Pixel 10');
  await app.getField('This phone’s name').fill('Sam’s phone');

  await app.pressButton('Pair');

  await expect(app.getField('Search your desktop')).toBeVisible();
  expect(await desktop.listPhones()).toMatchObject([{name: 'Sam’s phone'}]);
});

test('a pasted link that the desktop refuses pairs nothing', async ({app, desktop}) => {
  await app.launchEmpty();
  await app.openTab('Settings');
  await app.pressButton('Pair a desktop');
  await app.pressButton('Paste a pairing link');
  await app.getField('Pairing link').fill(await desktop.createPairingLink());
  await app.pressButton('Continue');
  await app.pressButton('Pair');
  await expect(app.getText('Approve on Studio iMac')).toBeVisible();

  await app.pressButton('Dev tools');
  await app.pressButton('Refuse');

  await expect(app.getText('Studio iMac refused this phone')).toBeVisible();
  expect(await desktop.listPhones()).toEqual([]);
});

test('a renamed desktop keeps its name after a restart, and unpairs on both sides', async ({
  app,
  desktop,
  page,
}) => {
  await app.launchEmpty();
  await pairDesktop(app, desktop);
  await app.openTab('Settings');
  await app.pressButton('Studio iMac seen just now');
  await app.pressButton('Rename');
  await app.getField('Name').fill('Attic');
  await app.pressButton('Save');
  await expect(page.getByRole('heading', {name: 'Attic'})).toBeVisible();
  await page.reload();
  await app.openTab('Settings');
  await app.pressButton(/^Attic/);

  await app.pressButton('Unpair this desktop');
  await app.pressButton('Unpair');

  await expect(app.getText('Unpaired Attic')).toBeVisible();
  await expect(app.getButton(/^Attic/)).toBeHidden();
  expect(await desktop.listPhones()).toEqual([]);
});
