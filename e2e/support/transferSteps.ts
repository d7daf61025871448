import type {PhoneApp} from './PhoneApp';

/** Opens a file with Keychime from another app. */
export function openFile({page}: PhoneApp, fileName: string, text: string) {
  return page.evaluate(
    file =>
      window.preview.services.files.openFile({
        fileName: file.fileName,
        bytes: new TextEncoder().encode(file.text),
      }),
    {fileName, text},
  );
}

/** Delivers every file that `sender` sends nearby to `receiver`. */
export async function connectNearby(sender: PhoneApp, receiver: PhoneApp) {
  await sender.page.exposeFunction('deliverNearbyFile', (fileName: string, text: string) =>
    openFile(receiver, fileName, text),
  );
  await sender.page.evaluate(() => {
    window.preview.services.nearby.connectReceiver(({fileName, bytes}) =>
      window.deliverNearbyFile(fileName, new TextDecoder().decode(bytes)),
    );
  });
}

export async function openSettingsPage(app: PhoneApp, title: RegExp) {
  await app.openTab('Settings');
  await app.pressButton(title);
}

declare global {
  interface Window {
    deliverNearbyFile(fileName: string, text: string): Promise<void>;
  }
}
