import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import {pairDesktop} from '../support/pairDesktop';
import {setStoreOutcome} from '../support/passSteps';
import {openSettingsPage} from '../support/transferSteps';

test.describe('with a desktop', () => {
  test.use({hasDesktop: true});

  test('shows the offers, the unverified state and the active state during a purchase', async ({
    app,
    desktop,
  }) => {
    await app.launchEmptyApp();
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

test('shows the loading, slow and error states for a slow or unavailable store', async ({app}) => {
  await app.launchEmptyApp();
  await setStoreOutcome(app, 'slow');
  await openSettingsPage(app, /^Paid tier/);
  await captureScreen(app, 'paid-tier-loading');
  await expect(app.getText('The store is taking a while')).toBeVisible();
  await captureScreen(app, 'paid-tier-slow');
  await setStoreOutcome(app, 'unavailable');
  await captureScreen(app, 'paid-tier-store-unavailable');
});

test('shows the outcome when a purchase or a restore does not complete', async ({app}) => {
  await app.launchEmptyApp();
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

test('shows the unavailable state in a build without a backend', async ({app, page}) => {
  await app.launchEmptyApp();
  await page.evaluate(() => (window.preview.services.http.backendUrl = null));
  await openSettingsPage(app, /^Paid tier/);
  await captureScreen(app, 'paid-tier-no-backend');
});
