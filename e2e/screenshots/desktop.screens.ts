import type {DesktopControls} from '../../dev/server/startDevHosts';
import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {dropNetworkAfterEffect, pairDesktop} from '../support/pairDesktop';
import type {PhoneApp} from '../support/PhoneApp';

// The web build of the bottom sheet logs this message for each text input.
test.use({hasDesktop: true, expectedConsoleError: /^could not find scrollable ref!$/});
test.slow();

async function captureOnText(app: PhoneApp, text: string | RegExp, name: string) {
  await expect(app.getText(text).first()).toBeVisible();
  await captureScreen(app, name);
}

async function launchPaired(app: PhoneApp, desktop: DesktopControls) {
  await app.launchWithSampleData();
  await pairDesktop(app, desktop);
}

test('scanning', async ({app}) => {
  await app.launchEmpty();
  await app.openTab('Desktop');
  await captureMainScreen(app, 'desktop-unpaired');
  await app.pressButton('Pair a desktop');
  await captureOnText(app, 'Allow camera', 'pairing-camera-prompt');
  await app.setPermission('camera', 'denied');
  await captureOnText(app, 'Camera access is off', 'pairing-camera-denied');
  await app.pressButton('Open settings');
  await captureMainScreen(app, 'pairing-scan');
  await app.pressButton('Paste a pairing link');
  await app.getField('Pairing link').fill('keychime://pair?v=1&id=');
  await app.pressButton('Continue');
  await captureOnText(app, 'link is incomplete', 'pairing-paste');
  await app.pressButton('Cancel');
  await app.pressButton('Dev tools');
  await app.pressButton('Show another code');
  await app.pressButton('Dev tools');
  await captureOnText(app, 'not a Keychime code', 'pairing-foreign');
  await app.pressButton('Scan the sample desktop');
  await expect(app.getText('Ready to pair')).toBeVisible();
  await captureMainScreen(app, 'pairing-confirm');
  await app.setNetwork('cellular');
  await app.pressButton('Pair');
  await captureOnText(app, 'Join your home Wi-Fi', 'pairing-cellular');
});

test('pairing failures', async ({app, desktop}) => {
  await app.launchEmpty();
  await app.queueNativeEvent({type: 'linkOpened', url: 'keychime://pair?v=2'});
  await captureOnText(app, 'newer Keychime', 'pairing-unsupported');
  await app.pressButton('Back');
  await app.queueNativeEvent({type: 'linkOpened', url: await desktop.createPairingLink()});
  await app.setPermission('localNetwork', 'denied');
  await app.pressButton('Pair');
  await captureOnText(app, 'Local network access is off', 'pairing-network-denied');
  await app.pressButton('Open settings');
  await app.setNetwork('otherWifi');
  await app.pressButton('Pair');
  await captureOnText(app, 'Desktop not reachable', 'pairing-unreachable');
  await app.setNetwork('homeWifi');
  await app.pressButton('Pair');
  await captureOnText(app, 'Approve on Studio iMac', 'pairing-waiting');
  await desktop.refusePairing();
  await captureOnText(app, 'refused this phone', 'pairing-refused');
  await app.pressButton('Back');
  await app.queueNativeEvent({type: 'linkOpened', url: await desktop.createPairingLink()});
  await desktop.expirePairingLink();
  await app.pressButton('Pair');
  await captureOnText(app, 'This code has expired', 'pairing-expired');
});

test('search', async ({app, desktop}) => {
  await launchPaired(app, desktop);
  await captureScreen(app, 'desktop-idle');
  await app.getField('Search your desktop').fill('zanzibar');
  await captureOnText(app, 'Nothing found', 'desktop-no-results');
  await app.getField('Search your desktop').fill('lisbon');
  await expect(app.getButton('Open here')).toBeVisible();
  await captureMainScreen(app, 'desktop-results');
});

test('several desktops, a missing source, indexing and no backend', async ({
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
  await launchPaired(app, desktop);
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

test('results', async ({app, desktop, page}) => {
  await launchPaired(app, desktop);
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

test('connection states', async ({app, desktop, page}) => {
  await launchPaired(app, desktop);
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
  await captureOnText(app, 'unpaired this phone', 'desktop-revoked');
});

test('paired desktop', async ({app, desktop}) => {
  await launchPaired(app, desktop);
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

test('actions', async ({app, desktop}) => {
  await launchPaired(app, desktop);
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

test('editor with actions and earlier versions', async ({app, desktop, page}) => {
  await launchPaired(app, desktop);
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

test.describe('full storage', () => {
  test.use({expectedConsoleError: /Could not store the received templates|storage is full/});

  test('sync failure', async ({app, desktop, page}) => {
    await launchPaired(app, desktop);
    await page.evaluate(() => window.preview.services.storageCondition.setValue('full'));
    await desktop.saveTemplate({title: 'Directions', body: 'Second floor'});
    await page.evaluate(() => window.preview.services.appLifecycle.enterForeground());
    await captureOnText(app, 'Templates are not in sync', 'desktop-sync-failed');
  });
});
