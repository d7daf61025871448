export {PrivacyScreen} from './ui/PrivacyScreen';
