import type {Services} from '../services';
import * as alarmServices from './alarms';
import {billing} from './billing';
import {clipboard} from './clipboard';
import * as fileServices from './files';
import * as networkServices from './network';
import {createPushChannel, notifications} from './push';
import * as storageServices from './storage';
import * as systemServices from './system';
import {DateTimePicker} from './views/DateTimePicker';
import {HighlightedTextInput} from './views/HighlightedTextInput';
import {QrScanner} from './views/QrScanner';

export function createNativeServices(): Services {
  return {
    ...storageServices,
    ...systemServices,
    ...fileServices,
    ...alarmServices,
    ...networkServices,
    billing,
    clipboard,
    notifications,
    push: createPushChannel(),
    views: {DateTimePicker, HighlightedTextInput, QrScanner},
  };
}
