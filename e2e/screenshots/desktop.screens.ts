import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {captureOnText, launchPairedApp} from '../support/desktopScreenSteps';
import {expect, test} from '../support/fixtures';

test.use({hasDesktop: true});
test.slow();

test('shows the idle, empty and result states as the query changes', async ({app, desktop}) => {
  await launchPairedApp(app, desktop);
  await captureScreen(app, 'desktop-idle');
  await app.getField('Search your desktop').fill('zanzibar');
  await captureOnText(app, 'Nothing found', 'desktop-no-results');
  await app.getField('Search your desktop').fill('lisbon');
  await expect(app.getButton('Open here')).toBeVisible();
  await captureMainScreen(app, 'desktop-results');
});

test('shows an error banner when a search fails', async ({app, desktop, page}) => {
  await launchPairedApp(app, desktop);
  // An unknown method name makes the desktop seal an error.
  await page.evaluate(() => {
    const encrypt = crypto.subtle.encrypt.bind(crypto.subtle);
    crypto.subtle.encrypt = (algorithm, key, plaintext) => {
      const json = new TextDecoder().decode(plaintext).replace('searchDesktop', 'unknown');
      return encrypt(algorithm, key, new TextEncoder().encode(json));
    };
  });
  await app.getField('Search your desktop').fill('lisbon');
  await captureOnText(app, 'The search did not finish', 'desktop-search-failed');
});

test('shows the states for several desktops, a missing source, indexing and no backend', async ({
  app,
  desktop,
  page,
}) => {
  const {desktopId} = desktop;
  const setConnection = (fields: object) =>
    page.evaluate(
      payload =>
        window.preview.store.dispatch({type: 'desktopConnections/connectionChanged', payload}),
      {desktopId, ...fields},
    );
  await launchPairedApp(app, desktop);
  // The sample desktop cannot produce these states, so they are set in the store.
  await page.evaluate(async () => {
    const {store, services} = window.preview;
    await services.push.triggerWake();
    const desktops = store.getState().pairedDesktops.desktops.flatMap(pairedDesktop => [
      {...pairedDesktop, sourceKinds: ['mail']},
      {
        ...pairedDesktop,
        id: 'second',
        name: 'The computer in the back office that the whole studio shares',
      },
    ]);
    store.dispatch({
      type: 'pairedDesktops/stateReplaced',
      payload: {state: {desktops, activeId: null}},
    });
  });
  await page.getByRole('radio', {name: 'Notes'}).click();
  await captureOnText(app, 'not set up', 'desktop-no-source');
  await app.pressButton('Search everything');
  await setConnection({status: 'noBackend'});
  await captureOnText(app, 'Only available at home', 'desktop-no-backend');
  // In the background the screen does not poll, so the state holds.
  await page.evaluate(() => window.preview.services.appLifecycle.enterBackground());
  await setConnection({status: 'home', indexing: {processedFileCount: 4200, totalFileCount: 9800}});
  await captureOnText(app, 'Still indexing', 'desktop-indexing');
  await app.pressButton('Switch desktop');
  await captureOnText(app, 'back office', 'desktop-switcher');
  await page.getByRole('radio', {name: /back office/}).click();
  await captureMainScreen(app, 'desktop-long-name');
});

test('shows each connection status as the network, tier and pairing change', async ({
  app,
  desktop,
  page,
}) => {
  await launchPairedApp(app, desktop);
  await app.getField('Search your desktop').fill('lisbon');
  await app.setPermission('localNetwork', 'denied');
  await captureOnText(app, 'Local network access is off', 'desktop-network-denied');
  await app.pressButton('Open settings');
  await app.setNetwork('offline');
  await captureOnText(app, 'You’re offline', 'desktop-offline');
  await app.setNetwork('cellular');
  await expect(app.getText('free tier')).toBeVisible();
  await captureMainScreen(app, 'desktop-away');
  await page.evaluate(() => window.preview.services.billing.purchase('year'));
  await page.evaluate(() => window.preview.services.appLifecycle.enterForeground());
  await captureOnText(app, 'needs its own', 'desktop-unlicensed');
  await desktop.stop();
  await captureOnText(app, 'Desktop not reachable', 'desktop-unreachable');
  await desktop.start();
  await desktop.activatePaidTier();
  await captureOnText(app, 'Your booking is confirmed', 'desktop-relay');
  await desktop.removePhone();
  await app.getField('Search your desktop').fill('tom');
  await captureOnText(app, 'No longer paired', 'desktop-revoked');
});

test('shows the settings and dialogs of a paired desktop', async ({app, desktop}) => {
  await launchPairedApp(app, desktop);
  await app.openTab('Settings');
  await captureScreen(app, 'settings-paired');
  await app.pressButton(/^Studio iMac/);
  await captureMainScreen(app, 'paired-desktop-home');
  await app.pressButton('Rename');
  await captureOnText(app, 'Rename this desktop', 'paired-desktop-rename');
  await app.pressButton('Cancel');
  await app.setNetwork('cellular');
  await captureOnText(app, 'free tier', 'paired-desktop-away');
  await app.pressButton('Unpair this desktop');
  await captureOnText(app, 'Unpair Studio iMac?', 'paired-desktop-unpair');
});

test.describe('full storage', () => {
  test.use({expectedConsoleError: /Could not store the received templates|storage is full/});

  test('shows an error banner when a sync cannot be stored', async ({app, desktop, page}) => {
    await launchPairedApp(app, desktop);
    await page.evaluate(() => window.preview.services.storageCondition.setValue('full'));
    await desktop.saveTemplate({title: 'Directions', body: 'Second floor'});
    await page.evaluate(() => window.preview.services.appLifecycle.enterForeground());
    await captureOnText(app, 'Templates are not in sync', 'desktop-sync-failed');
  });
});
