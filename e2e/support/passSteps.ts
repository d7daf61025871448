import {expect} from '@playwright/test';
import type {StoreOutcome} from '../../dev/fakes/billing';
import type {DesktopControls} from '../../dev/server/startDevHosts';
import {pairDesktop} from './pairDesktop';
import type {PhoneApp} from './PhoneApp';

/** Pairs an empty phone that may show notifications, and opens the Passes page. */
export async function openPasses(app: PhoneApp, desktop: DesktopControls) {
  await app.launchEmptyApp();
  await app.setPermission('notifications', 'granted');
  await pairDesktop(app, desktop);
  await app.pressButton('Passes');
  await expect(app.getText('No passes yet')).toBeVisible();
}

/** Selects instant mode on the Passes page, and returns the wake connection once it is in use. */
export async function enableInstantMode({page}: PhoneApp) {
  const socketEvent = page.waitForEvent('websocket');
  await page.getByRole('radio', {name: 'Tell me right away'}).click();
  const socket = await socketEvent;
  // Without an upgrade, this route succeeds only if the backend holds the connection.
  const connectionUrl = socket.url().replace(/^ws/, 'http');
  await expect.poll(async () => (await page.request.get(connectionUrl)).ok()).toBe(true);
  // A wake-up ends after the desktop has received the mode.
  await page.evaluate(() => window.preview.services.push.triggerWake());
  return socket;
}

export const getPassItems = ({page}: PhoneApp) => page.getByRole('listitem');

/** Repeats the wake-up, because the desktop reads new mail asynchronously. */
export function sendWakeUpsUntilVisible(app: PhoneApp, expectedText: string) {
  return expect(async () => {
    await app.page.evaluate(() => window.preview.services.push.triggerWake());
    await expect(app.getText(expectedText).first()).toBeVisible({timeout: 500});
  }).toPass({timeout: 30_000});
}

export function setStoreOutcome({page}: PhoneApp, outcome: StoreOutcome) {
  return page.evaluate(
    value => window.preview.services.billing.storeOutcome.setValue(value),
    outcome,
  );
}
