import SystemClipboard from '@react-native-clipboard/clipboard';
import {AppState, Platform} from 'react-native';
import type {Clipboard} from '../services';

const WINDOW_FOCUS_TIMEOUT_MS = 2000;

function waitForWindowFocus(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolveWaiter, WINDOW_FOCUS_TIMEOUT_MS);
    const subscription = AppState.addEventListener('focus', resolveWaiter);
    function resolveWaiter() {
      clearTimeout(timer);
      subscription.remove();
      resolve();
    }
  });
}

async function readAndroidClipboard(): Promise<string> {
  let text = await SystemClipboard.getString();
  if (text === '') {
    // Android reports an empty clipboard until the window has focus.
    await waitForWindowFocus();
    text = await SystemClipboard.getString();
  }
  // The library converts a clip without text, such as an image, to the string "null".
  return text === 'null' ? '' : text;
}

export const clipboard: Clipboard = {
  getText: () => (Platform.OS === 'android' ? readAndroidClipboard() : SystemClipboard.getString()),
  setText: async text => SystemClipboard.setString(text),
};
