import {FILE_CHUNK_BYTES, MAX_DOWNLOAD_BYTES} from '@keychime/protocol';
import type {DesktopControls} from '../../dev/server/startDevHosts';
import {captureMainScreen} from '../support/captureScreen';
import {captureOnText, launchPairedApp} from '../support/desktopScreenSteps';
import {expect, test} from '../support/fixtures';
import type {PhoneApp} from '../support/PhoneApp';

test.use({hasDesktop: true});
test.slow();

async function searchForNewFile(
  app: PhoneApp,
  desktop: DesktopControls,
  fileName: string,
  byteCount: number,
) {
  const {itemCount} = await desktop.getStatus();
  await desktop.addDocument(fileName, byteCount);
  await expect.poll(desktop.getStatus).toMatchObject({itemCount: itemCount + 1, indexing: null});
  await launchPairedApp(app, desktop);
  await app.getField('Search your desktop').fill(fileName);
}

test('shows the detail of each result kind, and an error when loading fails', async ({
  app,
  desktop,
  page,
}) => {
  await launchPairedApp(app, desktop);
  await app.getField('Search your desktop').fill('lisbon');
  await app.pressButton('Open here');
  await expect(app.getText('Check-in opens')).toBeVisible();
  await captureMainScreen(app, 'search-result-mail');
  for (const [kind, title, text] of [
    ['file', /Trip budget/, 'Open file'],
    ['note', /Places to eat/, 'late lunch'],
    ['message', /Priya/, 'From Priya'],
    ['contact', /Inês Carvalho/, '+44 7700 900417'],
  ] as const) {
    await app.pressButton('Back');
    await app.pressButton(title);
    await app.pressButton('Open here');
    await captureOnText(app, text, `search-result-${kind}`);
  }
  await app.pressButton('Back');
  await page.evaluate(() => window.preview.services.push.triggerWake());
  await desktop.stop();
  await app.pressButton('Open here');
  await captureOnText(app, 'Could not open this', 'search-result-failed');
});

test('shows a notice when a file is revealed instead of opened', async ({app, desktop}) => {
  await searchForNewFile(app, desktop, 'Installer.exe', 1000);
  await app.pressButton('Open on desktop');
  await captureOnText(app, 'For safety', 'desktop-only-revealed');
});

test('shows the size limit for a file above 50 MB', async ({app, desktop}) => {
  await searchForNewFile(app, desktop, 'Showreel.mov', MAX_DOWNLOAD_BYTES + 5 * FILE_CHUNK_BYTES);
  await app.pressButton('Open here');
  await captureOnText(app, 'over 50 MB', 'search-result-oversized');
});

test('shows the progress of a download, and Open file after it is cancelled', async ({
  app,
  desktop,
  page,
}) => {
  await searchForNewFile(app, desktop, 'Poster.png', 5 * FILE_CHUNK_BYTES);
  let chunkCount = 0;
  await page.route('**/desktop/link', async route => {
    const response = await route.fetch();
    if ((await response.body()).length < FILE_CHUNK_BYTES || ++chunkCount <= 2) {
      await route.fulfill({response});
    }
  });
  await app.pressButton('Open here');
  await captureOnText(app, '512 KB of 1.3 MB', 'search-result-downloading');
  await app.pressButton('Cancel');
  await captureOnText(app, 'Open file', 'search-result-cancelled');
});
