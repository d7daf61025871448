import {expect, type Page} from '@playwright/test';
import type {NetworkName} from '../../dev/fakes/network';
import type {} from '../../dev/preview/createPreview';
import type {NativeEventPayload, PermissionName, PermissionStatus} from '../../src/shared/services';

/** Drives one instance of the preview. Other controls are on `window.preview`. */
export class PhoneApp {
  constructor(readonly page: Page) {}

  async launchFreshInstall() {
    await this.page.goto('/');
  }

  async launchEmptyApp() {
    await this.launchFreshInstall();
    await this.page.evaluate(() => window.preview.skipOnboarding());
  }

  /** `now` is an ISO 8601 instant. The sample events are relative to it. */
  async launchWithSampleData(now?: string) {
    await this.launchFreshInstall();
    if (now) {
      await this.setClock(now);
    }
    await this.page.evaluate(() => window.preview.loadSampleData());
  }

  setClock(now: string) {
    return this.page.evaluate(
      instant => window.preview.services.clock.setNow(instant),
      Date.parse(now),
    );
  }

  setNetwork(networkName: NetworkName) {
    return this.page.evaluate(
      name => window.preview.services.network.currentNetwork.setValue(name),
      networkName,
    );
  }

  setPermission(name: PermissionName, status: PermissionStatus) {
    return this.page.evaluate(
      permission => {
        window.preview.services.permissions.setStatus(permission.name, permission.status);
        window.preview.services.appLifecycle.enterForeground();
      },
      {name, status},
    );
  }

  queueNativeEvent(payload: NativeEventPayload) {
    return this.page.evaluate(
      event => window.preview.services.nativeEvents.queueEvent(event),
      payload,
    );
  }

  readClipboard() {
    return this.page.evaluate(() => window.preview.services.clipboard.getText());
  }

  /** A string must equal the whole accessible name. */
  getButton(name: string | RegExp) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getField(name: string) {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  /** Ignores the screens that the navigator keeps mounted but hidden. */
  getText(text: string | RegExp) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click();
  }

  longPressButton(name: string | RegExp) {
    return this.getButton(name).click({delay: 800});
  }

  async openTab(name: string) {
    const tab = this.page.getByRole('tab', {name});
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
  }
}
