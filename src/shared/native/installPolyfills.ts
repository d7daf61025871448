// React Native's own URL misparses keychime:// links.
import 'react-native-url-polyfill/auto';
import {install as installWebCrypto} from 'react-native-quick-crypto';

installWebCrypto();
