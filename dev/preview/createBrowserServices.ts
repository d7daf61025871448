import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {RegionalSettings} from '../../src/shared/services';
import {createFakeServices} from '../fakes/createFakeServices';
import {createBrowserAlarmServices} from './browserAlarmServices';
import {chooseFile} from './browserFiles';
import {createBrowserTransferServices} from './browserTransferServices';
import {DateTimePicker} from './views/DateTimePicker';
import {HighlightedTextInput} from './views/HighlightedTextInput';
import {QrScanner} from './views/QrScanner';

function getBrowserRegionalSettings(): RegionalSettings {
  const {locale, timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {locale, timeZone, is24HourClock: !hour12};
}

/** A browser cannot call the desktop across origins, so those requests go through the preview's proxy. */
function fetchThroughProxy(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const url = new URL(String(input));
  return fetch(url.origin === location.origin ? url : `/desktop${url.pathname}`, init);
}

export function createBrowserServices() {
  const services = createFakeServices({
    stateStorage: localStorage,
    getSystemTime: () => Date.now(),
    regionalSettings: getBrowserRegionalSettings(),
    openDatabase: createAsyncStorage,
    http: {backendUrl: `${location.origin}/backend`, fetch: fetchThroughProxy},
    views: {DateTimePicker, HighlightedTextInput, QrScanner},
  });

  return {
    ...services,
    ...createBrowserAlarmServices(services),
    ...createBrowserTransferServices(services),
    clipboard: {
      getText: services.clipboard.getText,
      async setText(text: string) {
        await services.clipboard.setText(text);
        services.recordEffect(`Copied “${text}”`);
        // A browser refuses this without focus or permission; the fake clipboard has the text anyway.
        await navigator.clipboard.writeText(text).catch(() => undefined);
      },
    },
    photoPicker: {
      async pickPhoto() {
        const file = await chooseFile('image/*');
        return file && URL.createObjectURL(file);
      },
    },
  };
}
