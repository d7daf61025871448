import {expect} from '@playwright/test';
import type {DesktopControls} from '../../dev/server/startDevHosts';
import type {PhoneApp} from './PhoneApp';

/** Pairs a launched app through a pairing link, and leaves it on the Desktop tab. */
export async function pairDesktop(app: PhoneApp, desktop: DesktopControls) {
  const url = await desktop.createPairingLink({autoApprove: true});
  await app.queueNativeEvent({type: 'linkOpened', url});
  await expect(app.getField('This phone’s name')).not.toBeEmpty();
  await app.pressButton('Pair');
  await expect(app.getText('Studio iMac · at home · encrypted')).toBeVisible();
}

/** Takes the phone offline once, between the desktop's next effect and its reply. */
export async function dropNetworkAfterEffect(app: PhoneApp, desktop: DesktopControls) {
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
