import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {
  enableInstantMode,
  getPassItems,
  openPasses,
  sendWakeUpsUntilVisible,
} from '../support/passSteps';
import type {PhoneApp} from '../support/PhoneApp';

/** The dev desktop has no control for its version, so this edits the phone's record of it. */
function setDesktopVersion({page}: PhoneApp, version: string) {
  return page.evaluate(
    fields => {
      const {store} = window.preview;
      const {pairedDesktops} = store.getState();
      const desktops = pairedDesktops.desktops.map(desktop => ({...desktop, ...fields}));
      store.dispatch({
        type: 'pairedDesktops/stateReplaced',
        payload: {state: {...pairedDesktops, desktops}},
      });
    },
    {version, minVersionOk: false},
  );
}

test('shows the pairing prompt without a desktop', async ({app}) => {
  await app.launchEmptyApp();
  await app.queueNativeEvent({type: 'linkOpened', url: 'keychime://passes'});
  await expect(app.getText('From inbox to wallet')).toBeVisible();
  await captureScreen(app, 'passes-unpaired');
});

test.describe('with a desktop', () => {
  test.use({hasDesktop: true, expectedConsoleError: /fake storage is full/});

  test('shows the pass list before and after passes arrive', async ({app, desktop, page}) => {
    await openPasses(app, desktop);
    await captureScreen(app, 'passes-empty');
    await enableInstantMode(app);
    await desktop.deliverPass('boardingPass');
    await app.pressButton(/^Add to Wallet/);
    await captureScreen(app, 'passes-added');
    await desktop.deliverPass('eventTicket');
    await expect(getPassItems(app)).toHaveCount(2);
    await captureScreen(app, 'passes-ticket');
    await desktop.deliverPass('boardingPass');
    await expect(getPassItems(app)).toHaveCount(3);
    await captureMainScreen(app, 'passes-list');

    await page.evaluate(() => window.preview.services.wallet.walletResult.setValue('unavailable'));
    await app.pressButton('Add to Wallet: Night at the Opera');
    await captureScreen(app, 'passes-no-wallet');
  });

  test('shows the cause when passes cannot be delivered', async ({app, desktop, page}) => {
    await openPasses(app, desktop);
    await desktop.deliverPass('boardingPass');
    await sendWakeUpsUntilVisible(app, 'Bristol to Lisbon');
    await app.setNetwork('cellular');
    await captureScreen(app, 'passes-away');
    await app.setNetwork('offline');
    await page.getByRole('radio', {name: 'Tell me right away'}).click();
    await captureScreen(app, 'passes-offline');

    await app.setNetwork('homeWifi');
    await app.setPermission('notifications', 'denied');
    await captureScreen(app, 'passes-notifications-denied');
    await app.pressButton('Open settings');

    await page.evaluate(() => window.preview.services.storageCondition.setValue('full'));
    await desktop.deliverPass('eventTicket');
    await sendWakeUpsUntilVisible(app, 'Could not save a pass');
    await captureScreen(app, 'passes-storage-full');
    await setDesktopVersion(app, '0.9.0');
    await captureScreen(app, 'passes-outdated');
  });
});
