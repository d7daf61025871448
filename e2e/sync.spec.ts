import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {pairDesktop} from './support/pairDesktop';

const wakePhone = (page: Page) => page.evaluate(() => window.preview.services.push.triggerWake());

test.use({hasDesktop: true});

test.beforeEach(async ({app, desktop}) => {
  await desktop.saveTemplate({title: 'Directions', body: 'Second floor'});
  await app.launchEmptyApp();
  await pairDesktop(app, desktop);
  await app.openTab('Templates');
  await expect(app.getText('Second floor')).toBeVisible();
});

test('an edit with one of the desktop’s actions reaches the desktop', async ({
  app,
  desktop,
  page,
}) => {
  await app.longPressButton(/^Directions/);
  await app.pressButton('Edit');
  await app.getField('Message').fill('Third floor');
  await page.getByRole('switch', {name: 'Run on desktop'}).click();
  await page.getByRole('radio', {name: 'Copy to clipboard'}).click();

  await app.pressButton('Save');

  await expect
    .poll(desktop.listTemplates)
    .toMatchObject([{body: 'Third floor', desktopAction: 'Copy to clipboard'}]);
});

test('a desktop edit survives opening and saving the unchanged template on the phone', async ({
  app,
  desktop,
  page,
}) => {
  await desktop.saveTemplate({title: 'Directions', body: 'Use the side door'});
  await app.longPressButton(/^Directions/);
  await app.pressButton('Edit');
  await app.pressButton('Save');

  await wakePhone(page);

  await expect(app.getText('Use the side door')).toBeVisible();
  expect(await desktop.listTemplates()).toMatchObject([{body: 'Use the side door'}]);
});

test('a sync that a restart interrupts completes at the next launch', async ({
  app,
  desktop,
  page,
}) => {
  await desktop.saveTemplate({title: 'Directions', body: 'Use the side door'});
  await page.route('**/desktop/link', () => {});
  const stalledRequest = page.waitForRequest('**/desktop/link');
  await app.longPressButton(/^Directions/);
  await app.pressButton(/favourite/i);
  await stalledRequest;

  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto('/');

  await expect(app.getText('Use the side door')).toBeVisible();
  await expect
    .poll(desktop.listTemplates)
    .toMatchObject([{body: 'Use the side door', isFavorite: true}]);
});
