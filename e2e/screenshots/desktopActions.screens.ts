import type {DesktopControls} from '../../dev/server/startDevHosts';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {captureOnText, launchPairedApp} from '../support/desktopScreenSteps';
import {expect, test} from '../support/fixtures';
import type {PhoneApp} from '../support/PhoneApp';

test.use({hasDesktop: true});
test.slow();

/** Takes the phone offline once, between the desktop's next effect and its reply. */
async function dropNetworkAfterEffect(app: PhoneApp, desktop: DesktopControls) {
  let effectCount = desktop.listEffects().length;
  await app.page.route('**/desktop/link', async route => {
    const response = await route.fetch();
    if (desktop.listEffects().length > effectCount) {
      effectCount = Infinity;
      await app.setNetwork('offline');
    }
    await route.fulfill({response});
  });
}

test('shows the action controls after pairing, and the retry dialog after a lost reply', async ({
  app,
  desktop,
}) => {
  await launchPairedApp(app, desktop);
  await app.openTab('Templates');
  await captureMainScreen(app, 'templates-paired');
  await app.pressButton('Run Log expense on desktop');
  await expect(app.getButton('Run on desktop')).toBeVisible();
  await captureMainScreen(app, 'fill-sheet-action');
  await app.pressButton('Close');
  await dropNetworkAfterEffect(app, desktop);
  await app.pressButton('Run Clock in on desktop');
  await captureOnText(app, 'may have run', 'templates-action-unanswered');
});

test('shows the editor sections for a template with an action and earlier versions', async ({
  app,
  desktop,
  page,
}) => {
  await launchPairedApp(app, desktop);
  await expect.poll(desktop.listTemplates).not.toEqual([]);
  await app.openTab('Templates');
  for (const body of ['Started at the studio', 'At my desk and ready']) {
    await desktop.saveTemplate({title: 'Clock in', body, desktopAction: 'Append to a note'});
    await page.evaluate(() => window.preview.services.appLifecycle.enterForeground());
    await expect(app.getText(body)).toBeVisible();
  }
  await app.longPressButton(/^Clock in/);
  await app.pressButton('Edit');
  await app.getText('Started work on').scrollIntoViewIfNeeded();
  await captureScreen(app, 'editor-versions');
});
