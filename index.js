import './src/shared/native/installPolyfills';
import {registerApp} from './src/app';
import {createNativeServices} from './src/shared/native';

registerApp(createNativeServices());
