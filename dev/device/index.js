// The entry point of debug builds: real services, except push and billing, which need store accounts.
import '../../src/shared/native/installPolyfills';
import {DevSettings, LogBox} from 'react-native';
import {registerApp} from '../../src/app';
import {createNativeServices} from '../../src/shared/native';
import {createFakeBilling} from '../fakes/billing';
import {createMemoryStateStorage} from '../fakes/fakeState';
import {createFakePushChannel} from '../fakes/push';

// bottom-sheet passes dependency arrays to Reanimated's hooks for its web build.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

const nativeServices = createNativeServices();
const stateStorage = createMemoryStateStorage();
const push = createFakePushChannel({...nativeServices, stateStorage});
const billing = createFakeBilling({...nativeServices, stateStorage, recordEffect: console.info});

// Calendar changes, boots and alarms still wake the app through the native channel.
nativeServices.push.onWake(push.triggerWake);
DevSettings.addMenuItem('Send a wake-up', push.triggerWake);

registerApp({...nativeServices, push, billing});
