import {expect} from '@playwright/test';
import type {DesktopControls} from '../../dev/server/startDevHosts';
import {captureScreen} from './captureScreen';
import {pairDesktop} from './pairDesktop';
import type {PhoneApp} from './PhoneApp';

export async function captureOnText(app: PhoneApp, text: string | RegExp, name: string) {
  await expect(app.getText(text).first()).toBeVisible();
  await captureScreen(app, name);
}

export async function launchPairedApp(app: PhoneApp, desktop: DesktopControls) {
  await app.launchWithSampleData();
  await pairDesktop(app, desktop);
}
