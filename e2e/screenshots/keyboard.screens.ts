import {captureMainScreen, captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/fixtures';
import type {PhoneApp} from '../support/PhoneApp';

async function openDisabledKeyboardScreen(app: PhoneApp) {
  await app.setPermission('keyboard', 'denied');
  await app.openTab('Settings');
  await app.pressButton(/^Keyboard/);
  await expect(app.getText('The keyboard is off')).toBeVisible();
}

test('shows the Android page before and after the keyboard is enabled', async ({app}) => {
  await app.launchWithSampleData();
  await openDisabledKeyboardScreen(app);
  await captureScreen(app, 'keyboard-disabled');

  await app.pressButton('Open keyboard settings');
  await expect(app.getField('Try it here')).toBeVisible();
  await captureMainScreen(app, 'keyboard-enabled');
});

test('shows the iOS steps while the keyboard is disabled', async ({app}) => {
  await app.launchEmptyApp();
  await app.page.evaluate(() => window.preview.services.device.platformState.setValue('ios'));
  await openDisabledKeyboardScreen(app);
  await captureScreen(app, 'keyboard-disabled-ios');
});
