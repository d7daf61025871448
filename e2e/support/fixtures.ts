import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {expect, test as baseTest} from '@playwright/test';
import {servePreviewBundle} from '../../dev/server/previewBundle';
import {startDevHosts, type DesktopControls, type DevHosts} from '../../dev/server/startDevHosts';
import {PhoneApp} from './PhoneApp';

/** Chromium logs each HTTP error status. */
const HTTP_ERROR_MESSAGE = /^Failed to load resource/;

type Fixtures = {
  /** Set with `test.use` to start a desktop daemon for each test. */
  hasDesktop: boolean;
  /** Set with `test.use` in a test that provokes a logged error. */
  expectedConsoleError: RegExp | undefined;
  hosts: DevHosts;
  desktop: DesktopControls;
  app: PhoneApp;
};

export const test = baseTest.extend<Fixtures>({
  hasDesktop: [false, {option: true}],
  expectedConsoleError: [undefined, {option: true}],

  hosts: async ({hasDesktop}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'keychime-desktop-'));
    const hosts = await startDevHosts({desktopDataDirectory: hasDesktop ? directory : undefined});
    await provide(hosts);
    await hosts.close();
    await rm(directory, {recursive: true});
  },

  desktop: async ({hosts}, provide) => {
    if (!hosts.desktop) {
      throw new Error('The desktop fixture requires test.use({hasDesktop: true}).');
    }
    await provide(hosts.desktop);
  },

  baseURL: async ({hosts}, provide) => {
    const server = await servePreviewBundle(process.env.PREVIEW_DIRECTORY, hosts);
    await provide(server.resolvedUrls?.local[0]);
    await server.close();
  },

  app: async ({page, expectedConsoleError}, provide) => {
    const ignoredPatterns = [
      HTTP_ERROR_MESSAGE,
      ...(expectedConsoleError ? [expectedConsoleError] : []),
    ];
    const messages: string[] = [];
    page.on('pageerror', error => messages.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['warning', 'error'].includes(message.type())) {
        messages.push(message.text());
      }
    });

    await provide(new PhoneApp(page));

    const unexpectedMessages = messages.filter(
      text => !ignoredPatterns.some(pattern => pattern.test(text)),
    );
    expect(unexpectedMessages, 'console warnings and errors').toEqual([]);
  },
});

export {expect};
