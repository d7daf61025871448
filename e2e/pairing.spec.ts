import {expect, test} from './support/fixtures';
import {disableDirectTimeouts} from './support/pairDesktop';

test.use({hasDesktop: true});

test('a scanned code suggests the name of the phone, pairs and opens Desktop Search', async ({
  app,
  desktop,
}) => {
  await app.launchEmptyApp();
  await disableDirectTimeouts(app);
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
