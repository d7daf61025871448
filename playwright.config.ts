import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/server/findChromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e-results',
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: true,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: '*.screens.ts', use: {deviceScaleFactor: 2}},
  ],
});
