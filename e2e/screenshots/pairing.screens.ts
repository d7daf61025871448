import assert from 'node:assert';
import {
  createDirectTransport,
  generateKeyPair,
  parsePairingLink,
  requestPairing,
} from '@keychime/protocol';
import {captureMainScreen} from '../support/captureScreen';
import {captureOnText} from '../support/desktopScreenSteps';
import {expect, test} from '../support/fixtures';

test.use({hasDesktop: true});
test.slow();

test('shows the pairing step for each camera state and link', async ({app, page}) => {
  await app.launchEmptyApp();
  await app.openTab('Desktop');
  await captureMainScreen(app, 'desktop-unpaired');
  await app.pressButton('Pair a desktop');
  await captureOnText(app, 'Allow camera', 'pairing-camera-prompt');
  await app.setPermission('camera', 'denied');
  await captureOnText(app, 'Camera access is off', 'pairing-camera-denied');
  await app.pressButton('Open settings');
  await captureMainScreen(app, 'pairing-scan');
  await page.route('**/dev-api/desktop/start', route => route.abort(), {times: 1});
  await app.pressButton('Scan the sample desktop');
  await captureOnText(app, 'The camera is not available', 'pairing-camera-failed');
  await app.pressButton('Try again');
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

test('shows the cause when pairing is pending or fails', async ({app, desktop}) => {
  await app.launchEmptyApp();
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

test('shows an error for an external link whose code is already used', async ({app, desktop}) => {
  const url = await desktop.createPairingLink();
  const parsedLink = parsePairingLink(url);
  assert(parsedLink.status === 'valid');
  await requestPairing(
    parsedLink.link,
    {publicKey: (await generateKeyPair()).publicKey, name: 'Another phone'},
    createDirectTransport({fetch, address: `${desktop.host}:${desktop.port}`}),
  );
  await app.launchEmptyApp();
  await app.queueNativeEvent({type: 'linkOpened', url});
  await captureOnText(app, 'Opened from a link', 'pairing-external-link');
  await app.pressButton('Pair');
  await captureOnText(app, 'This code has been used', 'pairing-used');
});
