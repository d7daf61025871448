import {expect} from '@playwright/test';
import type {DesktopControls} from '../../dev/server/startDevHosts';
import type {PhoneApp} from './PhoneApp';

function removeDesktopAbortSignals() {
  const originalFetch = window.fetch;
  window.fetch = (input, init) =>
    originalFetch(input, input === '/desktop/link' ? {...init, signal: undefined} : init);
}

/** A busy machine can exceed the one-second probe timeout, so direct requests are never aborted. */
export async function disableDirectTimeouts({page}: PhoneApp) {
  await page.evaluate(removeDesktopAbortSignals);
  await page.addInitScript(removeDesktopAbortSignals);
}

/** Pairs a launched app through a pairing link, and leaves it on the Desktop tab. */
export async function pairDesktop(app: PhoneApp, desktop: DesktopControls) {
  await disableDirectTimeouts(app);
  const url = await desktop.createPairingLink({autoApprove: true});
  await app.queueNativeEvent({type: 'linkOpened', url});
  await expect(app.getField('This phone’s name')).not.toBeEmpty();
  await app.pressButton('Pair');
  await expect(app.getText('Studio iMac · at home · encrypted')).toBeVisible();
}
