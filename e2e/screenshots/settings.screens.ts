import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';

test('shows each onboarding step on a fresh install', async ({app}) => {
  await app.launchFreshInstall();
  await captureMainScreen(app, 'onboarding-name');
  for (const stepName of ['calendar', 'calendar-choice', 'alarms', 'keyboard']) {
    await app.pressButton('Continue');
    await captureScreen(app, `onboarding-${stepName}`);
  }
  await app.pressButton('Turn on the keyboard');
  await captureScreen(app, 'onboarding-keyboard-enabled');
});

test('shows the settings list and the page of each selected row', async ({app}) => {
  await app.launchWithSampleData();
  await app.openTab('Settings');
  await captureMainScreen(app, 'settings-list');

  await app.pressButton(/^Name/);
  await captureScreen(app, 'settings-name');
  await app.pressButton('Cancel');

  for (const title of ['Theme', 'Privacy', 'About']) {
    await app.pressButton(new RegExp(`^${title}`));
    await captureScreen(app, `${title.toLowerCase()}-default`);
    await app.pressButton('Back');
  }
});

test.describe('storage faults', () => {
  test.use({expectedConsoleError: /fake storage/});

  test('shows a banner for damaged storage and a failure screen for unreadable storage', async ({
    app,
  }) => {
    await app.launchWithSampleData();
    await app.page.evaluate(() =>
      window.preview.services.storage.setMany({'template/damaged': '{'}),
    );
    await app.page.reload();
    await expect(app.getText('could not be read')).toBeVisible();
    await captureScreen(app, 'templates-damaged');

    await app.page.evaluate(() => window.preview.services.storageCondition.setValue('unreadable'));
    await app.page.reload();
    await expect(app.getButton('Try again')).toBeVisible();
    await captureScreen(app, 'startup-failed');
  });
});

test.describe('render faults', () => {
  test.use({expectedConsoleError: /Render failed/});

  test('shows the error boundary after a render error', async ({app}) => {
    await app.launchEmptyApp();
    await app.page.evaluate(() => {
      window.preview.services.views.HighlightedTextInput = () => {
        throw new Error('Render failed');
      };
    });
    await app.pressButton('Create your first template');
    await expect(app.getText('Something went wrong')).toBeVisible();
    await captureScreen(app, 'error-boundary-default');
  });
});
