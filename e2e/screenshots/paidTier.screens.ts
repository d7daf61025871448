import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {pairDesktop} from '../support/pairDesktop';
import {setStoreOutcome} from '../support/passSteps';
import {openSettingsPage} from '../support/transferSteps';

test.describe('with a desktop', () => {
  test.use({hasDesktop: true});

  test('a purchase', async ({app, desktop}) => {
    await app.launchEmpty();
    await pairDesktop(app, desktop);
    await openSettingsPage(app, /^Paid tier/);
    await expect(app.getText('Paired with')).toBeHidden();
    await captureMainScreen(app, 'paid-tier-offers');
    await app.pressButton('Terms');
    await captureScreen(app, 'paid-tier-terms');
    await app.pressButton('Close');

    await app.setNetwork('offline');
    await app.pressButton('Subscribe yearly');
    await captureScreen(app, 'paid-tier-unverified');
    await desktop.activatePaidTier();
    await app.setNetwork('homeWifi');
    await expect(app.getText('Now: Paid')).toBeVisible();
    await captureScreen(app, 'paid-tier-active');
  });
});

test('a store that fails', async ({app}) => {
  await app.launchEmpty();
  await setStoreOutcome(app, 'slow');
  await openSettingsPage(app, /^Paid tier/);
  await captureScreen(app, 'paid-tier-loading');
  await expect(app.getText('The store is taking a while')).toBeVisible();
  await captureScreen(app, 'paid-tier-slow');
  await setStoreOutcome(app, 'unavailable');
  await captureScreen(app, 'paid-tier-store-unavailable');
});

test('a purchase that does not complete', async ({app}) => {
  await app.launchEmpty();
  await openSettingsPage(app, /^Paid tier/);
  for (const outcome of ['pending', 'cancelled', 'refused'] as const) {
    await setStoreOutcome(app, outcome);
    await app.pressButton('Subscribe yearly');
    await captureScreen(app, `paid-tier-${outcome}`);
  }
  await app.pressButton('Restore purchase');
  await captureScreen(app, 'paid-tier-nothing-to-restore');
  await setStoreOutcome(app, 'invalidReceipt');
  await app.pressButton('Subscribe yearly');
  await expect(app.getText('Your receipt was not accepted')).toBeVisible();
  await captureScreen(app, 'paid-tier-rejected');
});

test('a build without a backend', async ({app, page}) => {
  await app.launchEmpty();
  await page.evaluate(() => (window.preview.services.http.backendUrl = null));
  await openSettingsPage(app, /^Paid tier/);
  await captureScreen(app, 'paid-tier-no-backend');
});
