import {expect, test} from './support/fixtures';
import {
  enableInstantMode,
  getPassItems,
  openPasses,
  sendWakeUpsUntilVisible,
} from './support/passSteps';

test.use({hasDesktop: true});

test('acceptance 10: an eleventh pass replaces the oldest of ten', async ({app, desktop}) => {
  await openPasses(app, desktop);
  await desktop.deliverPass('eventTicket');
  await sendWakeUpsUntilVisible(app, 'Night at the Opera');
  await Promise.all(Array.from({length: 9}, () => desktop.deliverPass('boardingPass')));
  await sendWakeUpsUntilVisible(app, 'Recent · 10 of 10');
  await expect(getPassItems(app).last()).toContainText('Night at the Opera');

  await desktop.deliverPass('eventTicket');

  // Only the newest pass shows its organisation.
  await sendWakeUpsUntilVisible(app, 'Harbourside Theatre');
  await expect(getPassItems(app)).toHaveText([
    /Night at the Opera/,
    ...Array(9).fill(/Bristol to Lisbon/),
  ]);
});

test('a pass arrives in instant mode without a user action', async ({app, desktop, page}) => {
  await openPasses(app, desktop);
  const socket = await enableInstantMode(app);
  const frameEvent = socket.waitForEvent('framereceived');

  await desktop.deliverPass('boardingPass');

  expect((await frameEvent).payload).toBe('wake');
  await expect(getPassItems(app)).toHaveText([/BRS.*LIS.*Bristol to Lisbon.*Gate12Seat14A/]);
  await expect
    .poll(() => page.evaluate(() => window.preview.services.notifications.shownNotifications))
    .toMatchObject([{title: 'Boarding pass arrived', url: 'keychime://passes'}]);
});

test('a stored pass reaches the wallet after a restart with the desktop off', async ({
  app,
  desktop,
  page,
}) => {
  await openPasses(app, desktop);
  await desktop.deliverPass('boardingPass');
  await sendWakeUpsUntilVisible(app, 'Bristol to Lisbon');
  await desktop.stop();
  await page.reload();
  await app.queueNativeEvent({type: 'linkOpened', url: 'keychime://passes'});

  await app.pressButton('Add to Wallet: Bristol to Lisbon');

  await expect(app.getButton(/^Added/)).toBeVisible();
});
