import {expect, test} from './support/fixtures';
import {PhoneApp} from './support/PhoneApp';
import {connectNearby, openSettingsPage} from './support/transferSteps';

const SHARED_URL = 'https://example.com/article?id=7';

async function expectSharedUrlPrefilledOnce(app: PhoneApp) {
  await expect(app.getText('Shared link')).toBeVisible();
  await app.pressButton(/^Read later/);
  await expect(app.page.getByRole('textbox', {name: /^link/i})).toHaveValue(SHARED_URL);
  await app.pressButton('Paste-ready');
  await expect(app.getButton('New template')).toBeVisible();
  await app.page.reload();
  await app.openTab('Settings');
  await expect(app.getText('Shared link')).toHaveCount(0);
}

test('acceptance 12: a template sent nearby shows its blanks on the receiving phone', async ({
  app: sender,
  browser,
}) => {
  const receiver = new PhoneApp(await browser.newPage());
  await sender.launchWithSampleData();
  await receiver.launchEmptyApp();
  await expect(receiver.getButton('Create your first template')).toBeVisible();
  await connectNearby(sender, receiver);

  await sender.longPressButton(/^Invoice reminder/);
  await sender.pressButton('Send nearby');

  for (const text of ['3 blanks', 'Number · required', 'Date · required', 'Text · your name']) {
    await expect(receiver.getText(text)).toBeVisible();
  }
  await receiver.pressButton('Add template');
  await expect(receiver.getButton(/^Invoice reminder/)).toBeVisible();
  await receiver.page.close();
});

test('a URL shared at warm start is prefilled once', async ({app}) => {
  await app.launchWithSampleData();

  await app.queueNativeEvent({type: 'contentShared', content: {text: SHARED_URL}});

  await expectSharedUrlPrefilledOnce(app);
});

test('a URL shared at cold start is prefilled once', async ({app}) => {
  await app.launchWithSampleData();
  const event = {id: '1', occurredAt: 0, type: 'contentShared', content: {text: SHARED_URL}};

  await app.page.evaluate(
    json => localStorage.setItem('nativeEvents', json),
    JSON.stringify([event]),
  );
  await app.page.reload();

  await expectSharedUrlPrefilledOnce(app);
});

test('a shared URL with no matching template fills a newly created one', async ({app}) => {
  await app.launchEmptyApp();
  await app.queueNativeEvent({type: 'contentShared', content: {text: SHARED_URL}});

  await app.pressButton('Create a template');
  await app.getField('Title').fill('Read later');
  await app.pressButton('Save');

  await expectSharedUrlPrefilledOnce(app);
});

test('an exported file restores the library on a fresh install', async ({app, browser}) => {
  await app.launchWithSampleData();
  await openSettingsPage(app, /^Import and export/);
  const download = app.page.waitForEvent('download');
  await app.pressButton('Export all');
  const freshApp = new PhoneApp(await browser.newPage());
  await freshApp.launchEmptyApp();
  await freshApp.pressButton('Import from another app');

  const fileChooser = freshApp.page.waitForEvent('filechooser');
  await freshApp.pressButton('Import a file');
  await (await fileChooser).setFiles(await (await download).path());
  await freshApp.pressButton(/^Import \d+$/);
  await freshApp.pressButton('Back');

  await expect(freshApp.getButton(/^Reorder/)).toHaveCount(3);
  await freshApp.page.close();
});

test('a token copied from the Automation page pauses alarms without confirmation', async ({
  app,
}) => {
  await app.launchWithSampleData('2027-01-11T09:00Z');
  await openSettingsPage(app, /^Voice and automation/);
  await app.page.getByRole('switch', {name: /^Allow automation apps/}).click();
  await app.pressButton(/^Extra “token”/);

  await app.queueNativeEvent({
    type: 'automationRequested',
    url: 'keychime://pause?period=hour',
    token: await app.readClipboard(),
  });
  await app.queueNativeEvent({type: 'linkOpened', url: 'keychime://alarms'});

  await expect(app.getText('All alarms paused')).toBeVisible();
});
