import {millisecondsInHour} from 'date-fns/constants';
import {putEvents} from './support/calendarControls';
import {expect, test} from './support/fixtures';
import {pairDesktop} from './support/pairDesktop';
import {enableInstantMode} from './support/passSteps';
import type {PhoneApp} from './support/PhoneApp';
import {recordTraffic} from './support/recordTraffic';

test.use({hasDesktop: true});

/** Starts and ends on the Desktop tab. */
async function subscribeAwayFromHome(app: PhoneApp) {
  await app.setNetwork('cellular');
  await expect(app.getText('Available at home or with the paid tier')).toBeVisible();
  await app.pressButton('See the paid tier');
  await expect(app.getText('Studio iMac has its own paid tier.')).toBeVisible();
  await app.pressButton('Subscribe yearly');
  await expect(app.getText('Now: Paid')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Studio iMac · away · encrypted')).toBeVisible();
}

async function searchForBooking(app: PhoneApp) {
  await app.page.getByLabel('Search your desktop').fill('lisbon');
  await expect(app.getText('Your booking is confirmed')).toBeVisible();
}

test('a subscription bought away from home searches through the relay', async ({
  app,
  desktop,
  page,
}) => {
  await desktop.activatePaidTier();
  await app.launchEmptyApp();
  await pairDesktop(app, desktop);
  await subscribeAwayFromHome(app);
  const relayResponse = page.waitForResponse(`**/backend/relay/${desktop.desktopId}`);

  await searchForBooking(app);

  expect((await relayResponse).ok()).toBe(true);
});

test('no request or envelope of a full run contains calendar data', async ({
  app,
  desktop,
  page,
}) => {
  const startAt = Date.now() + 5 * millisecondsInHour;
  const event = {
    id: 'canary-id',
    title: 'canary-title',
    location: 'canary-location',
    notes: 'canary-notes',
    startAt,
    endAt: startAt + millisecondsInHour,
  };
  const messages = await recordTraffic(page);
  await desktop.activatePaidTier();

  await app.launchWithSampleData();
  await putEvents(app, [event]);
  await app.openTab('Alarms');
  await expect(app.getButton(/canary-title/).first()).toBeVisible();
  await pairDesktop(app, desktop);
  await subscribeAwayFromHome(app);
  await searchForBooking(app);
  await app.pressButton('Passes');
  await enableInstantMode(app);
  await desktop.deliverPass('eventTicket');
  await expect(app.getText('Night at the Opera')).toBeVisible();
  await page.evaluate(() => window.preview.services.push.triggerWake());

  const traffic = messages.join('\n');
  const expectedOperations = [
    '/wake/',
    '/relay/',
    '/entitlements/verify',
    '/values/',
    'syncTemplates',
    'searchDesktop',
    'setWakeAddress',
    'getFileChunk',
  ];
  expect(expectedOperations.filter(name => traffic.includes(name))).toEqual(expectedOperations);
  const calendarValues = [...Object.values(event), 'UK holidays', 'Quarterly planning'];
  expect(calendarValues.filter(value => traffic.includes(String(value)))).toEqual([]);
});
